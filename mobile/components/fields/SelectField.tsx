import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { FieldFrame, type FieldProps, useFieldStyles } from './FieldFrame';
import { PickerField } from './PickerField';

export interface SelectFieldProps extends FieldProps {
  options: { value: string; label: string }[];
  /** Names the empty choice. */
  none?: string;
}

export function SelectField(props: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const { label, value, options } = props;
  const box = [styles.box, !!props.error && styles.invalid];
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(chosen) => props.onChange(chosen)}
      itemStyle={styles.text}
      style={[styles.text, Platform.OS === 'web' && box]}
    >
      {[{ value: '', label: props.none ?? t('common.choose') }, ...options].map(
        (option) => (
          <Picker.Item key={option.value} {...option} />
        )
      )}
    </Picker>
  );
  // On iOS the picker is a tall wheel, which belongs in a sheet.
  if (Platform.OS === 'ios') {
    const shown = options.find((option) => option.value === value)?.label;
    return (
      <PickerField
        {...props}
        icon='chevron-down'
        shown={shown ?? props.none ?? ''}
      >
        {picker}
      </PickerField>
    );
  }
  return (
    <FieldFrame {...props}>
      {Platform.OS === 'web' ? (
        picker
      ) : (
        <View style={[box, styles.flush]}>{picker}</View>
      )}
    </FieldFrame>
  );
}
