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
  requested: 'warning',
  approved: 'success',
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
  ended: 'neutral',
} satisfies Record<string, Tone>;

/** The state of a request or a ticket. */
export function StatusTag({
  status,
}: {
  status: keyof typeof TONES;
}): ReactElement {
  const { t } = useTranslation();
  return <Tag tone={TONES[status]} label={t(`status.${status}`)} />;
}
