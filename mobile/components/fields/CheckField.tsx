import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@styles/theme';

import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

import { FieldNote, type FieldProps } from './FieldFrame';

export function CheckField({
  label,
  hint,
  error,
  value,
  onChange,
}: FieldProps<boolean>): ReactElement {
  return (
    <View style={layout.tight}>
      <Touch
        role='checkbox'
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={layout.row}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={28}
          ink={value ? 'accent' : 'fieldBorder'}
        />
        <Copy style={layout.fill}>{label}</Copy>
      </Touch>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}
