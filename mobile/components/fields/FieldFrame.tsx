import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { View } from 'react-native';

import { layout, themed } from '@styles/theme';
import { CONTROL_HEIGHT, radius, space, typeScale } from '@styles/tokens';

import { Copy } from '../Copy';
import { Icon } from '../Icon';

import { ErrorViews } from './errorReveal';

export interface FieldProps<Value = string> {
  label: string;
  hint?: string;
  error?: string;
  value: Value;
  onChange(value: Value): void;
}

export function FieldError({ error }: { error?: string }): ReactElement | null {
  const errors = useContext(ErrorViews);
  const view = useRef<View>(null);
  useEffect(() => {
    const shown = view.current;
    if (shown) {
      errors.add(shown);
      return () => void errors.delete(shown);
    }
  }, [error, errors]);
  return error ? (
    <View ref={view} role='alert' style={layout.rowTop}>
      <Icon name='alert-circle' size={18} ink='brand' />
      <Copy kind='meta' ink='brand' style={layout.fill}>
        {error}
      </Copy>
    </View>
  ) : null;
}

export const FieldNote = ({
  hint,
  error,
}: Pick<FieldProps, 'hint' | 'error'>): ReactElement =>
  hint && !error ? (
    <Copy kind='meta' ink='hint'>
      {hint}
    </Copy>
  ) : (
    <FieldError error={error} />
  );

export function FieldFrame(
  props: Pick<FieldProps, 'label' | 'hint' | 'error'> & { children: ReactNode }
): ReactElement {
  return (
    <View style={layout.tight}>
      <Copy kind='label' ink='secondary'>
        {props.label}
      </Copy>
      {props.children}
      <FieldNote hint={props.hint} error={props.error} />
    </View>
  );
}

export const useFieldStyles = themed((palette) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  text: { color: palette.text, fontSize: typeScale.body.fontSize },
  invalid: { borderWidth: 2, borderColor: palette.brand },
  multiline: {
    minHeight: 120,
    paddingVertical: space.sm,
    textAlignVertical: 'top',
  },
  flush: { paddingHorizontal: 0, justifyContent: 'center' },
}));
