import { formatInstant, type HistoryEntry } from '@agenda/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoteList } from '@app/hooks/useRemote';
import { eventHistory } from '@app/services/events';
import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { Section } from '@components/Details';
import { LinkedCopy } from '@components/links';

export function HistoryCard(props: {
  entry: HistoryEntry;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { title, body, createdAt, author } = props.entry;
  const time = formatInstant(createdAt);
  return (
    <Card>
      <Copy kind='meta' ink='hint'>
        {author ? t('events.sentBy', { time, author }) : time}
      </Copy>
      {/* The rest of a title is the event's name. */}
      <Copy kind='strong'>{title.split(':')[0]}</Copy>
      <LinkedCopy kind='meta' ink='secondary' text={body} />
      {props.children}
    </Card>
  );
}

export function History({ eventId }: { eventId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data, hasMore, loadMore } = useRemoteList(eventHistory(eventId));
  return data?.length ? (
    <Section icon='time-outline' title={t('events.history')}>
      {data.map((entry) => (
        <HistoryCard key={entry.id} entry={entry} />
      ))}
      {hasMore && (
        <Button
          kind='plain'
          label={t('events.olderHistory')}
          onPress={loadMore}
        />
      )}
    </Section>
  ) : null;
}
