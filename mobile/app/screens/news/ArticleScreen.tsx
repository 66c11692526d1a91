import { dayOf, formatDay } from '@agenda/contract';
import type { ReactElement } from 'react';

import { usePhoto } from '@app/hooks/usePhoto';
import { useRemoteRecord } from '@app/hooks/useRemote';
import { useUnreadAbout } from '@app/hooks/useUnreadAbout';
import type { ScreenProps } from '@app/navigation/routes';
import { newsFeed, oneArticle } from '@app/services/news';
import { Heading } from '@components/Details';
import { Picture } from '@components/PhotoCard';
import { Tag } from '@components/Tag';

import { RemotePage } from '../common/RemoteViews';

import { ArticleBody } from './ArticleBody';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { id } = route.params;
  const remote = useRemoteRecord(id, oneArticle(id), [newsFeed]);
  const cover = usePhoto(remote.data?.coverFileId);
  useUnreadAbout(id);
  return (
    <RemotePage remote={remote}>
      {({ title, category, publishedAt, body }) => (
        <>
          <Picture uri={cover} />
          <Heading title={title}>
            <Tag tone='brand' label={category} />
            {publishedAt ? (
              <Tag tone='neutral' label={formatDay(dayOf(publishedAt))} />
            ) : null}
          </Heading>
          <ArticleBody markdown={body} />
        </>
      )}
    </RemotePage>
  );
}
