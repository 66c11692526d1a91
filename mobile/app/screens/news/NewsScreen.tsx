import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoteList } from '@app/hooks/useRemote';
import { newsFeed } from '@app/services/news';

import { RemoteRows } from '../common/RemoteViews';

import { NewsCard } from './NewsCard';

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RemoteRows
      remote={useRemoteList(newsFeed)}
      Row={NewsCard}
      empty={{
        icon: 'newspaper-outline',
        title: t('news.empty'),
        hint: t('news.emptyHint'),
      }}
    />
  );
}
