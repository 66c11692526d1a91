import { type Problems, problemsOf } from '@agenda/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { asFailure } from '@app/services/http';

import { confirmOrDecline, toastDone, useAction } from './useAction';
import { useClose, useLeaving } from './useLeaving';
import { type Uploads, useUploads } from './useUploads';

export interface FormOptions<Values extends FieldValues, Input, Result> {
  /** Reads what was typed into what the API takes. */
  schema: z.ZodType<Input, Values>;
  initial: Values;
  /** The contract's rules across fields. */
  problems?(input: Input): Problems;
  /** The form's field for each API field of another name. */
  apiFields?: Record<string, string>;
  save(input: Input, key: string): Promise<Result>;
  /** The toast on success. */
  done?: string | ((result: Result) => string);
  /** By default the screen closes. */
  onSaved?(result: Result): void;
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
  /** Closes the screen without asking about unsaved text. */
  close(): void;
  uploads: Uploads;
}

export function useSavingForm<Values extends FieldValues, Input, Result>(
  options: FormOptions<Values, Input, Result>
): SavingForm<Values, Input> {
  const { schema, done } = options;
  const { t } = useTranslation();
  const action = useAction();
  const uploads = useUploads();
  const [waiting, setWaiting] = useState(false);
  const fields = useForm<Values, unknown, Input>({
    defaultValues: options.initial as DefaultValues<Values>,
    resolver: zodResolver(schema as z.ZodType<FieldValues, Values>) as never,
    reValidateMode: 'onSubmit',
  });
  const { errors, isDirty } = fields.formState;
  const leave = useLeaving(isDirty || uploads.busy);
  const close = useClose();

  const byField = (problems: Problems): [Path<Values>, string][] =>
    Object.entries(problems).flatMap(([apiField, text]) => {
      const name = options.apiFields?.[apiField] ?? apiField;
      return name in options.initial ? [[name as Path<Values>, text]] : [];
    });

  /** Tells whether any problem found its field. */
  function showProblems(problems: Problems): boolean {
    const placed = byField(problems);
    for (const [name, message] of placed) {
      fields.setError(name, { message }, { shouldFocus: true });
    }
    return placed.length > 0;
  }

  // An error may be mended in another field, as an end is by moving its start.
  const dropMended = useEffectEvent(() => {
    const { data, error } = schema.safeParse(fields.getValues());
    const left = new Map(
      byField(error ? problemsOf(error) : (options.problems?.(data) ?? {}))
    );
    action.setRefusal();
    for (const name of Object.keys(errors) as Path<Values>[]) {
      if (left.has(name)) {
        fields.setError(name, { message: left.get(name) });
      } else {
        fields.clearErrors(name);
      }
    }
  });
  useEffect(
    // eslint-disable-next-line react-hooks/incompatible-library -- nothing is drawn from it, and `subscribe` also fires on blur
    () => fields.watch((_values, { name }) => name && dropMended()).unsubscribe,
    [fields]
  );

  async function saveOnce(input: Input, key: string): Promise<Result> {
    try {
      return await options.save(input, key);
    } catch (error) {
      const { saved } = asFailure(error);
      if (!saved) {
        throw error;
      }
      await confirmOrDecline({
        title: t('form.savedEarlierTitle'),
        text: t('form.savedEarlierText'),
        confirmLabel: t('form.seeSaved'),
      });
      return saved as Result;
    }
  }

  async function send(input: Input): Promise<void> {
    if (!showProblems(options.problems?.(input) ?? {})) {
      await action.run({
        perform: (key) => saveOnce(input, key),
        onDone(result) {
          if (done) {
            toastDone(typeof done === 'string' ? done : done(result));
          }
          leave(() => (options.onSaved ?? close)(result));
        },
        retry: () => void submit(),
        onRefused(failure) {
          if (!showProblems(failure.fields ?? {})) {
            action.setRefusal(failure.message);
          }
        },
      });
    }
  }

  async function submit(): Promise<void> {
    action.setRefusal();
    setWaiting(true);
    const uploaded = await uploads.settled();
    setWaiting(false);
    if (uploaded) {
      await fields.handleSubmit(send)();
    } else {
      action.setRefusal(t('photo.notSent'));
    }
  }

  return {
    fields,
    uploads,
    submit: () => void submit(),
    busy: waiting || action.busy,
    message: Object.keys(errors).length
      ? t('form.checkFields')
      : action.refusal,
    close: () => leave(close),
  };
}
