import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { layout } from '@styles/theme';

import { Button } from '../Button';
import { Copy } from '../Copy';
import { Icon, type IconName } from '../Icon';
import { Sheet } from '../Sheet';
import { Touch } from '../Touch';

import { FieldFrame, type FieldProps, useFieldStyles } from './FieldFrame';

interface PickerFieldProps extends Pick<
  FieldProps,
  'label' | 'hint' | 'error'
> {
  icon: IconName;
  /** The chosen value as text; empty for none. */
  shown: string;
  /** Opens the system's own dialog instead of a sheet. */
  openDialog?(): void;
  onDone?(): void;
  children: ReactNode;
}

/** A field that is tapped to open a picker. */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const done = (): void => {
    props.onDone?.();
    setOpen(false);
  };
  return (
    <FieldFrame {...props}>
      <Touch
        aria-label={props.label}
        aria-valuetext={props.shown}
        style={[styles.box, layout.row, !!props.error && styles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          return props.openDialog ? props.openDialog() : setOpen(true);
        }}
      >
        <Copy ink={props.shown ? 'text' : 'hint'} style={layout.fill}>
          {props.shown || t('common.choose')}
        </Copy>
        <Icon name={props.icon} size={18} ink='hint' />
      </Touch>
      {open && (
        <Sheet
          title={props.label}
          onDismiss={() => setOpen(false)}
          actions={<Button label={t('common.done')} onPress={done} />}
        >
          {props.children}
        </Sheet>
      )}
    </FieldFrame>
  );
}
