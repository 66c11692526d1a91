import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout, themed } from '@styles/theme';
import { fixed, radius, space } from '@styles/tokens';

import { Copy } from './Copy';
import { Touch, type TouchProps } from './Touch';

interface ChoicesProps<Value> {
  /** Chips filter a list; segments switch between two views. */
  look: 'chips' | 'segments';
  options: readonly Value[];
  labelOf(option: NoInfer<Value>): string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Choice({
  look,
  label,
  chosen,
  ...touch
}: Pick<ChoicesProps<string>, 'look'> &
  TouchProps & { label: string; chosen: boolean }): ReactElement {
  const styles = useStyles();
  const chips = look === 'chips';
  return (
    <Touch
      {...touch}
      style={[
        layout.centred,
        chips ? styles.chip : styles.segment,
        chosen && (chips ? styles.chosenChip : styles.chosenSegment),
      ]}
    >
      <Copy kind='label' ink={chosen ? 'white' : 'secondary'}>
        {label}
      </Copy>
    </Touch>
  );
}

export function Choices<Value extends string>(
  props: ChoicesProps<Value>
): ReactElement {
  const styles = useStyles();
  const { look, value } = props;
  return (
    <View role='tablist' style={look === 'chips' ? layout.wrap : styles.track}>
      {props.options.map((option) => (
        <Choice
          key={option}
          role='tab'
          look={look}
          label={props.labelOf(option)}
          chosen={option === value}
          aria-selected={option === value}
          onPress={() => props.onChange(option)}
        />
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  chip: {
    paddingHorizontal: space.md,
    borderRadius: radius.pill + 2,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  chosenChip: {
    backgroundColor: fixed.crimsonDark,
    borderColor: fixed.crimsonDark,
  },
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.panel,
  },
  segment: { flex: 1, borderRadius: radius.card },
  chosenSegment: { backgroundColor: fixed.crimson },
}));
