// How successive edits of an event merge into one unread update.
import {
  EVENT_FIELDS,
  type EventContent,
  type EventField,
  type FieldChange,
  type FieldValue,
} from '@agenda/contract';

import { sha256 } from '../platform/cipher';

export interface Edit {
  field: EventField;
  from: FieldValue;
  to: FieldValue;
  /** The latest value other than `from` that the member may have seen. */
  seen?: FieldValue;
}

// Long text is only compared and named, never quoted.
const isLongText = (field: EventField): boolean => field === 'description';

export const editsBetween = (
  before: EventContent,
  after: EventContent
): Edit[] =>
  EVENT_FIELDS.filter((field) => before[field] !== after[field]).map(
    (field) => {
      const valueIn = (event: EventContent): FieldValue =>
        isLongText(field) ? sha256(String(event[field])) : event[field];
      return { field, from: valueIn(before), to: valueIn(after) };
    }
  );

/** `exposed` tells whether the member may have seen the `earlier` edits. */
export const mergeEdits = (
  earlier: Edit[],
  exposed: boolean,
  later: Edit[]
): Edit[] =>
  EVENT_FIELDS.flatMap((field) => {
    const first = earlier.find((edit) => edit.field === field);
    const last = later.find((edit) => edit.field === field);
    if (!first) {
      return last ?? [];
    }
    const seen = exposed && first.to !== first.from ? first.to : first.seen;
    const { to } = last ?? first;
    return to === first.from && seen === undefined
      ? []
      : { field, from: first.from, to, seen };
  });

export function changeOf({ field, from, to, seen = null }: Edit): FieldChange {
  const change: FieldChange =
    from === to
      ? { field, from: seen, to, reverted: true }
      : { field, from, to };
  return isLongText(field) ? { ...change, from: null, to: null } : change;
}
