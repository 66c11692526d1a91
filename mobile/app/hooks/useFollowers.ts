import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';

type Values = Record<string, string>;

/** Fields that move along with a start, keeping their distance from it. */
export interface Followers<Start> {
  /** Undefined while it is blank or half typed. */
  startOf(values: Values, last?: Start): Start | undefined;
  follow(values: Values, from: Start, to: Start): Partial<Values>;
}

export function useFollowers<Start>({
  startOf,
  follow,
}: Followers<Start>): void {
  const { getValues, setValue, watch } = useFormContext<Values>();
  useEffect(() => {
    let last = startOf(getValues());
    return watch(() => {
      const [from, to] = [last, startOf(getValues(), last) ?? last];
      last = to;
      if (from && to && JSON.stringify(from) !== JSON.stringify(to)) {
        for (const [name, value] of Object.entries(
          follow(getValues(), from, to)
        )) {
          if (value) {
            setValue(name, value, { shouldDirty: true });
          }
        }
      }
    }).unsubscribe;
  }, [startOf, follow, getValues, setValue, watch]);
}
