import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePalette } from '@styles/theme';

import { FieldFrame, type FieldProps, useFieldStyles } from './FieldFrame';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'value' | 'onChange'> & { ref?: Ref<TextInput> };

export function TextField({
  label,
  hint,
  error,
  onChange,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useFieldStyles();
  const palette = usePalette();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        {...input}
        aria-label={label}
        onChangeText={onChange}
        placeholderTextColor={palette.hint}
        style={[
          styles.box,
          styles.text,
          input.multiline && styles.multiline,
          !!error && styles.invalid,
        ]}
      />
    </FieldFrame>
  );
}
