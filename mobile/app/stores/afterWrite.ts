// What a write's answer does to the cache, so that screens and reminders are
// right even if the network goes before the next read.
import { type Page, routes } from '@agenda/contract';

import { myAppointments } from '@app/services/agenda';
import type { Write } from '@app/services/http';

import { amend } from './cache';

interface Item {
  id: string;
}

export function applyWrite({ route, id, answer }: Write): void {
  if (!Object.values<unknown>(routes.appointments).includes(route)) {
    return;
  }
  const saved = answer ? [answer as Item] : [];
  amend((body, { path, page }) =>
    path === myAppointments.path
      ? {
          ...(body as Page<Item>),
          items: [
            ...(page ? [] : saved),
            ...(body as Page<Item>).items.filter(
              (item) => item.id !== (id ?? saved[0]?.id)
            ),
          ],
        }
      : body
  );
}
