// The mail of a pinned notice. It is written only when its turn comes, so it
// holds the latest text.
import type { Composer } from '../../platform/mail/courier';
import type { Scope } from '../../platform/service';
import { type Pin, pinsOf } from '../pins';

import { awareUrl } from './aware';
import type { PinMailKind } from './escalation';
import { markEmailed, subscriber } from './subscriber';

/** The domain's account of how a subject stands now, and its address. */
export type DescribeSubject = (
  scope: Scope,
  subjectId: string
) => Promise<{
  summary: string;
  link: string;
  onShown?(scope: Scope, userId: number): Promise<void>;
}>;

const REASONS = {
  undelivered: 'o aviso não chegou a nenhum aparelho seu',
  notice: 'ainda não confirmou este aviso',
  reminder: 'o evento está próximo e você ainda não confirmou este aviso',
  resend: 'a associação reenviou este aviso a quem ainda não o confirmou',
};

const textOf = ({ content }: Pin): string =>
  `${content.title}\n\n${content.body}`;

export const pinMail =
  (
    kind: PinMailKind,
    describe: Record<'event' | 'reservation', DescribeSubject>
  ): Composer =>
  async (work, userId, threadId) => {
    const thread = await work.db
      .selectFrom('threads')
      .select(['subjectId', 'type'])
      .where('id', '=', threadId)
      .executeTakeFirst();
    const subjectId = thread?.subjectId ?? '';
    const pins = (await pinsOf(work, subjectId, userId)).filter(
      (pin) =>
        pin.wanted &&
        (kind !== 'notice' || (pin.threadId === threadId && !pin.emailedAt))
    );
    const [first] = pins;
    const why = kind === 'notice' && !first?.delivered ? 'undelivered' : kind;
    const envelope = await subscriber(
      work,
      userId,
      'emailFallback',
      REASONS[why]
    );
    if (!first || !envelope) {
      await work.db
        .updateTable('unread')
        .set({ mailDueAt: null })
        .where('threadId', '=', threadId)
        .where('userId', '=', userId)
        .execute();
      return null;
    }
    const about =
      thread?.type === 'reservation_status' ? 'reservation' : 'event';
    const { summary, link, onShown } = await describe[about](work, subjectId);
    const noticeIds = pins.map(({ noticeId }) => noticeId);
    return {
      mail: {
        ...envelope,
        subject:
          (kind === 'reminder' ? 'Lembrete. ' : '') + first.content.title,
        text: [
          ...pins.map(textOf),
          summary,
          `Estou ciente: ${await awareUrl(work, { userId, subjectId, noticeIds })}`,
          link,
        ].join('\n\n'),
      },
      async onAccepted(later) {
        await markEmailed(later, userId, noticeIds);
        await onShown?.(later, userId);
      },
    };
  };
