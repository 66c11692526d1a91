// Questions about what is more often a slip than meant.
import {
  currentInstant,
  type EventContent,
  formatInstant,
  movesEvent,
} from '@agenda/contract';
import { t } from 'i18next';

import { confirmOrDecline } from '@app/hooks/useAction';

export async function askAboutSlips(
  after: EventContent,
  before?: EventContent
): Promise<void> {
  const keepsPoint =
    after.latitude !== null &&
    after.latitude === before?.latitude &&
    after.longitude === before.longitude;
  const doubts = {
    past: after.startAt !== before?.startAt && after.startAt < currentInstant(),
    point:
      keepsPoint &&
      (['venue', 'city'] as const).some((field) =>
        movesEvent({ field, from: before[field], to: after[field] })
      ),
  };
  for (const doubt of ['past', 'point'] as const) {
    if (doubts[doubt]) {
      await confirmOrDecline({
        title: t(`staff.events.${doubt}Title`),
        text: t(`staff.events.${doubt}Text`, {
          time: formatInstant(after.startAt),
        }),
        confirmLabel: t(`staff.events.${doubt}Keep`),
        dismissLabel: t('form.keepEditing'),
      });
    }
  }
}
