import { type Day, dayOf, formatDay } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '@app/hooks/useNow';
import { Copy } from '@components/Copy';
import { Touch } from '@components/Touch';
import { layout, themed } from '@styles/theme';
import { fixed, space } from '@styles/tokens';

import {
  type CalendarItem,
  type ItemKind,
  itemsOn,
  KIND_TONES,
} from './calendar';

const DOT = { width: 8, height: 8 };
const KINDS = Object.keys(KIND_TONES) as ItemKind[];

// Shape as well as colour tells the kinds apart.
const Dot = ({ kind }: { kind: ItemKind }): ReactElement => (
  <View style={useStyles()[kind]} />
);

interface DayGridProps {
  weeks: Day[][];
  items: CalendarItem[];
  chosen: Day;
  onChoose(day: Day): void;
}

export function DayGrid({
  weeks,
  items,
  chosen,
  onChoose,
}: DayGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = dayOf(useNow());

  function cell(day: Day): ReactElement {
    const onDay = itemsOn(items, day);
    const kinds = KINDS.filter((kind) =>
      onDay.some((item) => item.kind === kind)
    );
    const inMonth = day.slice(0, 7) === chosen.slice(0, 7);
    return (
      <Touch
        key={day}
        aria-label={[
          formatDay(day, 'D [de] MMMM [de] YYYY'),
          ...kinds.map((kind) => t(`screens.${kind}`)),
        ].join(', ')}
        onPress={() => onChoose(day)}
        style={styles.cell}
      >
        <View
          style={[
            styles.number,
            day === today && styles.today,
            day === chosen && styles.chosen,
          ]}
        >
          <Copy
            kind={inMonth ? 'strong' : 'body'}
            ink={day === chosen ? 'white' : inMonth ? 'text' : 'hint'}
            maxFontSizeMultiplier={1.3}
          >
            {formatDay(day, 'D')}
          </Copy>
        </View>
        <View style={styles.dots}>
          {kinds.map((kind) => (
            <Dot key={kind} kind={kind} />
          ))}
        </View>
      </Touch>
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <Copy
            key={day}
            kind='tag'
            ink='hint'
            maxFontSizeMultiplier={1.3}
            style={[layout.fill, layout.centredText]}
          >
            {formatDay(day, 'ddd')}
          </Copy>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {KINDS.map((kind) => (
          <View key={kind} style={layout.wrap}>
            <Dot kind={kind} />
            <Copy kind='tag' ink='secondary'>
              {t(`screens.${kind}`)}
            </Copy>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  grid: { gap: 2, marginHorizontal: -space.md },
  week: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', gap: 1, paddingBottom: space.xs },
  number: { ...layout.centred, width: 30, height: 30, borderRadius: 15 },
  today: { borderWidth: 1, borderColor: palette.accent },
  chosen: { backgroundColor: fixed.crimson },
  dots: { flexDirection: 'row', gap: 2, height: DOT.height },
  Event: { ...DOT, borderRadius: 4, backgroundColor: palette.accent },
  Reservation: { ...DOT, backgroundColor: palette.info },
  Appointment: {
    ...DOT,
    borderRadius: 4,
    borderWidth: 2,
    borderColor: palette.warning,
  },
  legend: {
    ...layout.wrap,
    justifyContent: 'center',
    columnGap: space.md,
    paddingTop: space.xs,
  },
}));
