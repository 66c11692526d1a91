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

/** Each field's earliest old value and newest new one. */
export function mergeEdits(steps: { edits: Edit[]; seen: boolean }[]): Edit[] {
  const merged = new Map<EventField, Edit>();
  for (const { edits, seen } of steps) {
    for (const edit of edits) {
      const { from, seen: known } = merged.get(edit.field) ?? edit;
      merged.set(edit.field, {
        field: edit.field,
        from,
        to: edit.to,
        seen: known,
      });
    }
    for (const edit of seen ? merged.values() : []) {
      edit.seen = edit.to === edit.from ? edit.seen : edit.to;
    }
  }
  return EVENT_FIELDS.flatMap((field) => merged.get(field) ?? []).filter(
    ({ from, to, seen }) => from !== to || seen !== undefined
  );
}

export function changeOf({ field, from, to, seen = null }: Edit): FieldChange {
  const change: FieldChange =
    from === to
      ? { field, from: seen, to, reverted: true }
      : { field, from, to };
  return isLongText(field) ? { ...change, from: null, to: null } : change;
}
