import {
  currentInstant,
  dayOf,
  formatDay,
  instantAt,
  TIME_ZONE,
  timeOf,
  typedDay,
  typedTime,
} from '@agenda/contract';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { usePalette } from '@styles/theme';

import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

/** Holds a Brasília date as DD/MM/AAAA, or a time as HH:mm. */
export interface MomentFieldProps extends FieldProps {
  mode: 'date' | 'time';
}

export function MomentField(props: MomentFieldProps): ReactElement {
  const { mode, value, onChange } = props;
  const palette = usePalette();
  const current = new Date(
    instantAt(
      typedDay.safeParse(value).data ?? dayOf(currentInstant()),
      mode === 'time' ? (typedTime.safeParse(value).data ?? '09:00') : '12:00'
    )
  );
  const choose = (date: Date): void => {
    const instant = date.toISOString();
    onChange(mode === 'date' ? formatDay(dayOf(instant)) : timeOf(instant));
  };
  const picker = {
    mode,
    value: current,
    timeZoneName: TIME_ZONE,
    onValueChange: (_event: unknown, date: Date) => choose(date),
  };
  return (
    <PickerField
      {...props}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      shown={value}
      onDone={() => choose(current)}
      openDialog={
        Platform.OS === 'android'
          ? () => DateTimePickerAndroid.open({ ...picker, is24Hour: true })
          : undefined
      }
    >
      <DateTimePicker
        {...picker}
        locale='pt-BR'
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={palette.accent}
      />
    </PickerField>
  );
}
