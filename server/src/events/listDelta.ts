// Writes the contract's `PageDelta` between two pages of events.
import type { Fragment, Stamp } from './fragments';
import type { SharedPage } from './listing';
import type { MyRegistrations } from './store';

export interface DeltaBase {
  shown: readonly Stamp[];
  /** The reader's registrations are as they were when it was served. */
  sameRegistrations: boolean;
}

interface Run {
  start: number;
  count: number;
  /** As JSON, or empty. */
  fields: string;
}

export function pageDelta(
  base: DeltaBase,
  { fragments, nextCursor }: SharedPage,
  mine: MyRegistrations
): string {
  const ownJson = ({ stamp }: Fragment): string =>
    JSON.stringify(mine.get(stamp.id) ?? null);
  const parts: (Run | string)[] = [];
  let expected = 0;
  for (const fragment of fragments) {
    const { contentDigest, registeredCount } = fragment.stamp;
    const matches = (old?: Stamp): boolean =>
      old?.contentDigest === contentDigest;
    const index = matches(base.shown[expected])
      ? expected
      : base.shown.findIndex(matches);
    if (index < 0) {
      parts.push(`${fragment.json.toString()}${ownJson(fragment)}}`);
      continue;
    }
    let fields = '';
    if (base.shown[index]?.registeredCount !== registeredCount) {
      fields += `,"registeredCount":${registeredCount}`;
    }
    if (!base.sameRegistrations) {
      fields += `,"myRegistration":${ownJson(fragment)}`;
    }
    fields &&= `{${fields.slice(1)}}`;
    const last = parts.at(-1);
    if (
      typeof last === 'object' &&
      index === expected &&
      last.fields === fields
    ) {
      last.count++;
    } else {
      parts.push({ start: index, count: 1, fields });
    }
    expected = index + 1;
  }
  const json = parts.map((part) =>
    typeof part === 'string'
      ? part
      : `[${part.start},${part.count}${part.fields && `,${part.fields}`}]`
  );
  return `{"parts":[${json.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
