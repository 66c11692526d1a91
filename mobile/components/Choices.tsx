import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout, themed } from '@styles/theme';
import { fixed, radius, space } from '@styles/tokens';

import { Copy } from './Copy';
import { Touch } from './Touch';

interface ChoicesProps<Value> {
  /** Chips filter a list; segments switch between two views. */
  look: 'chips' | 'segments';
  options: readonly Value[];
  labelOf(option: NoInfer<Value>): string;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Choices<Value extends string>(
  props: ChoicesProps<Value>
): ReactElement {
  const styles = useStyles();
  const chips = props.look === 'chips';
  return (
    <View role='tablist' style={chips ? layout.wrap : styles.track}>
      {props.options.map((option) => {
        const chosen = option === props.value;
        return (
          <Touch
            key={option}
            role='tab'
            aria-selected={chosen}
            onPress={() => props.onChange(option)}
            style={[
              layout.centred,
              chips ? styles.chip : styles.segment,
              chosen && (chips ? styles.chosenChip : styles.chosenSegment),
            ]}
          >
            <Copy kind='label' ink={chosen ? 'white' : 'secondary'}>
              {props.labelOf(option)}
            </Copy>
          </Touch>
        );
      })}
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
