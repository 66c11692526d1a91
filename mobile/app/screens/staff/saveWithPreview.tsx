import type { EventRecord } from '@agenda/contract';
import { t } from 'i18next';

import { confirmOrDecline } from '@app/hooks/useAction';
import {
  type EventSave,
  previewEventNotice,
  saveEvent,
} from '@app/services/events';
import { Copy } from '@components/Copy';

import { PreviewTexts } from './SentTexts';

/** Shows the notice as members will read it, and saves if staff agree. */
export async function saveWithPreview(
  save: EventSave,
  key: string
): Promise<EventRecord> {
  const preview = await previewEventNotice(save);
  const { notice, recipients } = preview;
  const cancelling = save.data.status === 'cancelled';
  const notifying = notice && recipients > 0;
  await confirmOrDecline({
    title: t(cancelling ? 'staff.events.cancelTitle' : 'staff.preview.title'),
    text: cancelling ? t('staff.events.cancelText') : undefined,
    content: notifying ? (
      <PreviewTexts {...preview} notice={notice} />
    ) : (
      <Copy>{t('staff.preview.none')}</Copy>
    ),
    confirmLabel: t(
      cancelling
        ? 'common.yesCancel'
        : notifying
          ? 'staff.preview.saveAndNotify'
          : 'staff.preview.saveOnly'
    ),
  });

  return saveEvent(save, key);
}
