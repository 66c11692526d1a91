import { dayOf, formatDay, type NewsItem } from '@agenda/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhoto } from '@app/hooks/usePhoto';
import { goTo } from '@app/navigation/routes';
import { PhotoCard } from '@components/PhotoCard';

export function NewsCard({
  item,
  onPress,
}: {
  item: NewsItem;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <PhotoCard
      uri={usePhoto(item.coverFileId)}
      pill={
        item.published && item.publishedAt
          ? formatDay(dayOf(item.publishedAt))
          : t('events.standing.draft')
      }
      title={item.title}
      subtitle={item.category}
      onPress={onPress ?? (() => goTo('Article', { id: item.id }))}
    />
  );
}
