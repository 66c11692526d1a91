import { changedFields, type Problems } from '@agenda/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { goBack } from '@app/navigation/routes';
import { confirm } from '@components/Dialog';

import { toastDone, useAction } from './useAction';

interface FormOptions<Values extends FieldValues, Input, Result> {
  /** Reads what was typed into what the API takes. */
  schema: z.ZodType<Input, Values>;
  initial: Values;
  /** The contract's rules across fields. */
  problems?(input: Input): Problems;
  /** The form's field for each API field of another name. */
  apiFields?: Record<string, string>;
  save(input: Input, key: string): Promise<Result>;
  onSaved(result: Result): void;
}

export interface SavingForm<
  Values extends FieldValues = FieldValues,
  Input = unknown,
> {
  fields: UseFormReturn<Values, unknown, Input>;
  submit(): void;
  busy: boolean;
  /** Shown beside the button, since the field at fault may be out of sight. */
  message: string | undefined;
  /** Leaves the screen without asking about unsaved text. */
  leave(go: () => void): void;
}

export function useSavingForm<Values extends FieldValues, Input, Result>(
  options: FormOptions<Values, Input, Result>
): SavingForm<Values, Input> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = useAction();
  const [message, setMessage] = useState<string>();
  const leaving = useRef(false);
  const fields = useForm<Values, unknown, Input>({
    defaultValues: options.initial as DefaultValues<Values>,
    resolver: zodResolver(
      options.schema as z.ZodType<FieldValues, Values>
    ) as never,
  });

  usePreventRemove(fields.formState.isDirty, ({ data }) => {
    const question = {
      title: t('form.discardTitle'),
      text: t('form.discardText'),
      confirmLabel: t('form.discard'),
      dismissLabel: t('form.keepEditing'),
    };
    const leave = (): void => navigation.dispatch(data.action);
    if (leaving.current) {
      leave();
    } else {
      void confirm(question).then((agreed) => agreed && leave());
    }
  });

  function leave(go: () => void): void {
    leaving.current = true;
    go();
    leaving.current = false;
  }

  /** Tells whether any problem found its field. */
  function showProblems(problems: Problems): boolean {
    const placed = Object.entries(problems).filter(([apiField, text]) => {
      const name = options.apiFields?.[apiField] ?? apiField;
      if (name in options.initial) {
        fields.setError(
          name as Path<Values>,
          { message: text },
          { shouldFocus: true }
        );
      }
      return name in options.initial;
    });
    return placed.length > 0;
  }

  async function send(input: Input): Promise<void> {
    if (showProblems(options.problems?.(input) ?? {})) {
      return setMessage(t('form.checkFields'));
    }
    await action.run({
      perform: (key) => options.save(input, key),
      onDone: (result) => leave(() => options.onSaved(result)),
      retry: submit,
      onRefused(failure) {
        setMessage(
          showProblems(failure.fields ?? {})
            ? t('form.checkFields')
            : failure.message
        );
      },
    });
  }

  function submit(): void {
    setMessage(undefined);
    void fields.handleSubmit(send, () => setMessage(t('form.checkFields')))();
  }

  return { fields, submit, busy: action.busy, message, leave };
}

export function backWith(done: string): void {
  toastDone(done);
  goBack();
}

interface RecordFormOptions<Values extends FieldValues, Input> extends Omit<
  FormOptions<Values, Input, unknown>,
  'save' | 'onSaved'
> {
  /** Left out for a new record. */
  id?: string;
  save(
    id: string | undefined,
    fields: Partial<Input>,
    key: string
  ): Promise<unknown>;
  /** The toast on success. */
  done: string;
}

/** An edit sends only what was changed, so it undoes nobody else's change. */
export function useRecordForm<
  Values extends FieldValues,
  Input extends object,
>({
  id,
  save,
  done,
  ...options
}: RecordFormOptions<Values, Input>): SavingForm<Values, Input> {
  return useSavingForm({
    ...options,
    save(input, key) {
      const original = options.schema.safeParse(options.initial).data;
      return save(
        id,
        id && original ? changedFields<Input>(original, input) : input,
        key
      );
    },
    onSaved: () => backWith(done),
  });
}
