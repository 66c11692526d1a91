// Every save or message first shows staff what members will get.
import type { EventRecord, NoticePreview } from '@agenda/contract';
import { t } from 'i18next';

import { confirmOrDecline } from '@app/hooks/useAction';
import {
  type EventSave,
  previewEventNotice,
  previewMessage,
  saveEvent,
  sendMessage,
} from '@app/services/events';
import type { Question } from '@components/Dialog';

import { PreviewTexts } from './SentTexts';
import type { Reason } from './useReason';

const review = (preview: NoticePreview, question: Question): Promise<void> =>
  confirmOrDecline({
    ...question,
    content: (
      <>
        {question.content}
        <PreviewTexts {...preview} />
      </>
    ),
  });

export async function saveWithPreview(
  save: EventSave,
  key: string
): Promise<EventRecord> {
  const preview = await previewEventNotice(save);
  await review(preview, {
    title: t('staff.preview.title'),
    confirmLabel: t(
      preview.recipients
        ? 'staff.preview.saveAndNotify'
        : 'staff.preview.saveOnly'
    ),
  });
  return saveEvent(save, key);
}

export async function cancelWithPreview(
  { id, version }: EventRecord,
  reason: Reason
): Promise<EventRecord> {
  const data = { version, status: 'cancelled' } as const;
  await review(await previewEventNotice({ id, data }), {
    title: t('staff.events.cancelTitle'),
    text: t('staff.events.cancelText'),
    content: reason.field(),
    confirmLabel: t('common.yesCancel'),
  });
  return saveEvent({ id, data: { ...data, message: reason.text() } }, '');
}

export async function messageWithPreview(
  id: string,
  message: string,
  key: string
): Promise<void> {
  await review(await previewMessage(id, message), {
    title: t('staff.message.preview'),
    confirmLabel: t('staff.message.send'),
  });
  await sendMessage(id, message, key);
}
