import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@components/Tag';
import type { Tone } from '@styles/tokens';

const TONES = {
  pending: 'warning',
  confirmed: 'success',
  declined: 'brand',
  cancelled: 'neutral',
  completed: 'info',
} satisfies Record<string, Tone>;

/** The state of a registration or a reservation. */
export function StatusTag({
  status,
}: {
  status: keyof typeof TONES;
}): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={TONES[status]} label={t(`status.${status}`)} />;
}
