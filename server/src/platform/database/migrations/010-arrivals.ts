import type { Migration } from './migration';

export const arrivals: Migration = () => `
  create index reservations_arrival on reservations (status, "checkIn", id);
  create index users_staff on users (id) where "isStaff" = 1`;
