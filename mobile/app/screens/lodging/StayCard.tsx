import { formatPrice, type Stay } from '@agenda/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhoto } from '@app/hooks/usePhoto';
import { PhotoCard } from '@components/PhotoCard';
import { Tag } from '@components/Tag';
import { countOf } from '@localization/phrases';

export const roomsFreeIn = ({ roomTypes }: Stay): number =>
  roomTypes.reduce((sum, { roomsFree }) => sum + roomsFree, 0);

export function VacancyTag({ rooms }: { rooms: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag
      tone={rooms ? 'success' : 'warning'}
      label={t('lodging.roomsFree', countOf(rooms))}
    />
  );
}

export function StayCard({
  stay,
  onPress,
  children,
}: {
  stay: Stay;
  onPress(): void;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <PhotoCard
      uri={usePhoto(stay.photoFileId)}
      pill={t('lodging.perNight', { price: formatPrice(stay.nightlyPrice) })}
      title={stay.name}
      subtitle={stay.city}
      onPress={onPress}
    >
      {children}
    </PhotoCard>
  );
}
