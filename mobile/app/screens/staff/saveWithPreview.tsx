import type { EventRecord } from '@agenda/contract';
import { t } from 'i18next';

import { confirmOrDecline } from '@app/hooks/useAction';
import {
  type EventSave,
  previewEventNotice,
  saveEvent,
} from '@app/services/events';
import { Card } from '@components/Card';
import { Copy } from '@components/Copy';
import { Icon } from '@components/Icon';
import { countOf } from '@localization/phrases';

import { NoticeText } from '../inbox/NoticeText';

/** Shows the notice as members will read it, and saves if staff agree. */
export async function saveWithPreview(
  save: EventSave,
  key: string
): Promise<EventRecord> {
  const { notice, recipients } = await previewEventNotice(save);
  const cancelling = save.data.status === 'cancelled';
  const notifying = notice && recipients > 0;
  await confirmOrDecline({
    title: t(cancelling ? 'staff.events.cancelTitle' : 'staff.preview.title'),
    text: cancelling ? t('staff.events.cancelText') : undefined,
    content: notifying ? (
      <>
        <Copy>{t('staff.preview.reach', countOf(recipients))}</Copy>
        <Card
          lead={
            <Icon
              name={
                notice.important ? 'notifications' : 'notifications-off-outline'
              }
            />
          }
        >
          <NoticeText {...notice} />
        </Card>
        <Copy kind='meta' ink='hint'>
          {t(
            notice.important ? 'staff.preview.sounds' : 'staff.preview.silent'
          )}
        </Copy>
      </>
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
