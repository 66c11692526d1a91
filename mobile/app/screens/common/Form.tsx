// The kit's fields, bound to a form by name.
import type { ReactElement, ReactNode } from 'react';
import {
  type FieldValues,
  FormProvider,
  type RefCallBack,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SavingForm } from '@app/hooks/useSavingForm';
import { FormUploads } from '@app/hooks/useUploads';
import { Button } from '@components/Button';
import { Callout } from '@components/Callout';
import { CheckField } from '@components/fields/CheckField';
import type { FieldProps } from '@components/fields/FieldFrame';
import { MomentField } from '@components/fields/MomentField';
import {
  SelectField,
  type SelectFieldProps,
} from '@components/fields/SelectField';
import { TextField, type TextFieldProps } from '@components/fields/TextField';
import { Page } from '@components/Page';
import { layout } from '@styles/theme';

interface SubmitProps {
  form: Pick<SavingForm, 'message' | 'busy' | 'submit'>;
  label?: string;
}

export function Submit({ form, label }: SubmitProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {form.message ? <Callout tone='brand' text={form.message} /> : null}
      <Button
        label={label ?? t('common.save')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}

export function FormPage<Values extends FieldValues, Input>(props: {
  form: SavingForm<Values, Input>;
  submitLabel?: string;
  children: ReactNode;
}): ReactElement {
  const { form } = props;
  return (
    <FormProvider {...form.fields}>
      <Page
        revealErrors={form.message && `${form.fields.formState.submitCount}`}
        footer={<Submit form={form} label={props.submitLabel} />}
      >
        <FormUploads value={form.uploads}>{props.children}</FormUploads>
      </Page>
    </FormProvider>
  );
}

type Binding<Value> = Pick<FieldProps<Value>, 'value' | 'onChange' | 'error'>;
type Bound<Props> = Omit<Props, keyof Binding<unknown>> & { name: string };

export function useBinding<Value = string>(
  name: string
): [Binding<Value>, RefCallBack] {
  const { field, fieldState } = useController({ name });
  return [
    {
      value: field.value as Value,
      onChange: field.onChange,
      error: fieldState.error?.message,
    },
    field.ref,
  ];
}

export function FormText({
  name,
  ...props
}: Bound<TextFieldProps>): ReactElement {
  const [binding, ref] = useBinding(name);
  return <TextField {...props} {...binding} ref={ref} />;
}

export function FormSelect({
  name,
  ...props
}: Bound<SelectFieldProps>): ReactElement {
  return <SelectField {...props} {...useBinding(name)[0]} />;
}

export function FormCheck({
  name,
  ...props
}: Bound<FieldProps<boolean>>): ReactElement {
  return <CheckField {...props} {...useBinding<boolean>(name)[0]} />;
}

export function FormMoment(
  props: Bound<FieldProps> & {
    mode: 'date' | 'time';
    /** Shown at once, for a field that is never submitted. */
    problem?: string;
  }
): ReactElement {
  const { name, problem, ...rest } = props;
  const [binding] = useBinding(name);
  return (
    <View style={props.mode === 'date' ? styles.day : styles.time}>
      <MomentField {...rest} {...binding} error={binding.error ?? problem} />
    </View>
  );
}

/** Side by side, or stacked when large text leaves no room. */
export const FieldPair = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => <View style={styles.pair}>{children}</View>;

const styles = StyleSheet.create({
  pair: { ...layout.rowTop, flexWrap: 'wrap' },
  day: { flexGrow: 1, flexBasis: 150 },
  time: { flexGrow: 1, flexBasis: 120 },
});
