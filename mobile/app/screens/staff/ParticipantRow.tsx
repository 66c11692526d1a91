import { formatPhone, type Participant } from '@agenda/contract';
import { createContext, type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { toastRefusal, useAction } from '@app/hooks/useAction';
import { markPhoned } from '@app/services/events';
import { IconButton } from '@components/Button';
import { Copy } from '@components/Copy';
import { Icon } from '@components/Icon';
import { Tag } from '@components/Tag';
import { Touch } from '@components/Touch';
import { layout, themed } from '@styles/theme';
import { space } from '@styles/tokens';

const TONES = {
  aware: 'success',
  emailed: 'info',
  received: 'info',
  unreached: 'brand',
} as const;

/** The event, and the notice that a call would be about. */
export const CallSubject = createContext({ eventId: '', noticeId: '' });

function PhonedMark({ item }: { item: Participant }): ReactElement {
  const { t } = useTranslation();
  const { eventId, noticeId } = useContext(CallSubject);
  const action = useAction();
  const mark = { participantId: item.id, noticeId, phoned: !item.phoned };
  return (
    <Touch
      role='checkbox'
      aria-checked={item.phoned}
      aria-label={t('staff.participants.markPhoned', { name: item.name })}
      disabled={action.busy}
      style={layout.centred}
      onPress={() =>
        action.run({
          perform: () => markPhoned(eventId, mark),
          onRefused: toastRefusal,
        })
      }
    >
      <Icon name={item.phoned ? 'checkbox' : 'square-outline'} />
      <Copy kind='tag' ink='secondary' maxFontSizeMultiplier={1.2}>
        {t('staff.participants.iTold')}
      </Copy>
    </Touch>
  );
}

export function ParticipantRow({ item }: { item: Participant }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'staff.participants' });
  const styles = useStyles();
  const { name, state, phone, attendance, reach, reason, phoned } = item;
  const details = [
    state,
    phone ? formatPhone(phone) : t('private'),
    (attendance === 'pending' || attendance === 'lodging') &&
      t(`attendance.${attendance}`),
  ];
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Copy kind='strong'>{name}</Copy>
        <Copy kind='meta' ink='secondary'>
          {details.filter(Boolean).join(' · ')}
        </Copy>
        {reach && (
          <View style={layout.wrap}>
            <Tag
              tone={TONES[reach]}
              label={
                t(phoned ? 'phoned' : `reach.${reach}`) +
                (reason ? `: ${t(`reasons.${reason}`)}` : '')
              }
            />
          </View>
        )}
      </View>
      {reach && (reach !== 'aware' || phoned) && (
        <PhonedMark key={item.id} item={item} />
      )}
      {phone ? (
        <IconButton
          icon='call-outline'
          label={t('call', { name })}
          onPress={() => Linking.openURL(`tel:${phone}`).catch(() => undefined)}
        />
      ) : null}
    </View>
  );
}

const useStyles = themed((palette) => ({
  row: {
    ...layout.row,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: palette.rule,
  },
}));
