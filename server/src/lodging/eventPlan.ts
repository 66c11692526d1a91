// When and where an event was as a room was booked for it.
import {
  type EventContent,
  type FieldValue,
  movesEvent,
  TIME_AND_PLACE,
} from '@agenda/contract';

type Plan = Pick<EventContent, (typeof TIME_AND_PLACE)[number]>;

export const planOf = (event: Plan): string =>
  JSON.stringify(TIME_AND_PLACE.map((field) => event[field]));

export function hasMovedSince(plan: string | null, event: Plan): boolean {
  const planned = JSON.parse(plan ?? '[]') as FieldValue[];
  return TIME_AND_PLACE.some((field, index) =>
    movesEvent({ field, from: planned[index] ?? null, to: event[field] })
  );
}
