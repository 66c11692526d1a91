// A form that creates a record or edits it.
import { changedFields } from '@agenda/contract';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { asFailure, Failure } from '@app/services/http';

import {
  type FormOptions,
  type SavingForm,
  useSavingForm,
} from './useSavingForm';

interface RecordFormOptions<
  Values extends FieldValues,
  Input,
  Saved,
> extends Omit<FormOptions<Values, Input, unknown>, 'initial' | 'save'> {
  /** Left out for a new one. */
  record?: Saved;
  valuesOf(record?: Saved): Values;
  /** `fields` are all of a new record's, and only the changed ones of an old one. */
  save(saving: {
    record?: Saved;
    fields: Partial<Input>;
    input: Input;
    key: string;
  }): Promise<unknown>;
}

/** An edit sends only what was changed here, so it undoes nobody else's change. */
export function useRecordForm<
  Values extends FieldValues,
  Input extends object,
  Saved,
>({
  record: opened,
  valuesOf,
  save,
  ...options
}: RecordFormOptions<Values, Input, Saved>): SavingForm<Values, Input> {
  const { t } = useTranslation();
  const base = useRef(opened);
  return useSavingForm({
    ...options,
    initial: valuesOf(opened),
    async save(input, key) {
      const record = base.current;
      const original =
        record && options.schema.safeParse(valuesOf(record)).data;
      const fields = original ? changedFields<Input>(original, input) : input;
      try {
        return await save({ record, fields, input, key });
      } catch (error) {
        const { saved } = asFailure(error);
        if (!saved) {
          throw error;
        }
        // From here on, the form edits what its first try created.
        base.current = saved as Saved;
        throw new Failure(409, t('form.savedEarlier'));
      }
    },
  });
}
