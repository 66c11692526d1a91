import {
  cleanLine,
  formatCount,
  PARTICIPANT_FILTERS,
  type ParticipantPage,
  type ParticipantQuery,
} from '@agenda/contract';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRemote, useRemoteList } from '@app/hooks/useRemote';
import type { ScreenProps } from '@app/navigation/routes';
import { participants, resendNotice } from '@app/services/events';
import { Choices } from '@components/Choices';
import { Copy } from '@components/Copy';
import { Heading } from '@components/Details';
import { TextField } from '@components/fields/TextField';
import { countOf } from '@localization/phrases';

import { ActionButton } from '../common/ActionButton';
import { RemoteRows } from '../common/RemoteViews';

import { CallSubject, ParticipantRow } from './ParticipantRow';

const WORDS = { keyPrefix: 'staff.participants' } as const;

function Counts({ counts }: Pick<ParticipantPage, 'counts'>): ReactElement {
  const { t } = useTranslation(undefined, WORDS);
  const [title = '', ...rest] = [
    counts.told &&
      t('aware', {
        aware: formatCount(counts.aware),
        told: formatCount(counts.told),
      }),
    t('total', countOf(counts.travellers)),
    ...(['confirmed', 'pending', 'undisclosed'] as const).map(
      (name) => counts[name] && t(name, countOf(counts[name]))
    ),
  ].flatMap((text) => text || []);
  return (
    <View>
      <Heading title={title} />
      <Copy kind='meta' ink='secondary'>
        {rest.join(' · ')}
      </Copy>
    </View>
  );
}

export function ParticipantsScreen({
  route,
}: ScreenProps<'Participants'>): ReactElement {
  const { t } = useTranslation(undefined, WORDS);
  const { id } = route.params;
  const [filter, setFilter] = useState<ParticipantQuery['filter']>('all');
  const [search, setSearch] = useState('');
  // The counts come with the whole list, so they stay while a search loads.
  const { counts, noticeId } =
    useRemote(participants(id, { filter: 'all' })).data ?? {};
  const subject = useMemo(
    () => ({ eventId: id, noticeId: noticeId ?? '' }),
    [id, noticeId]
  );
  return (
    <CallSubject value={subject}>
      <RemoteRows
        compact
        remote={useRemoteList(
          participants(id, { filter, search: cleanLine(search) })
        )}
        Row={ParticipantRow}
        empty={{ small: true, icon: 'people-outline', title: t('empty') }}
        header={
          <>
            {counts && <Counts counts={counts} />}
            <TextField
              label={t('search')}
              value={search}
              onChange={setSearch}
              autoCorrect={false}
              inputMode='search'
            />
            {counts?.told ? (
              <Choices
                look='chips'
                options={PARTICIPANT_FILTERS}
                labelOf={(option) => t(`filters.${option}`)}
                value={filter}
                onChange={setFilter}
              />
            ) : null}
          </>
        }
        footer={
          counts &&
          counts.aware < counts.told && (
            <ActionButton
              kind='outline'
              label={t('resend')}
              question={{
                title: `${t('resend')}?`,
                text: t('resendText'),
                confirmLabel: t('yesResend'),
              }}
              perform={() => resendNotice(id)}
              done={({ message }) => message}
            />
          )
        }
      />
    </CallSubject>
  );
}
