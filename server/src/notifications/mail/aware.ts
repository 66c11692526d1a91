// "Estou ciente" from a mail. It confirms what that mail said, and no more.
import type { Routes } from '../../platform/http/api';
import { actionUrl, hostAction } from '../../platform/pages/mailedActions';
import { messagePage, OPEN_APP } from '../../platform/pages/page';
import type { Scope } from '../../platform/service';
import { pinsOf } from '../pins';
import { readNotices } from '../reading';

const PATH = '/aware';
const NEWER =
  'Há outro aviso sobre esta viagem, que este e-mail não traz. Leia-o no aplicativo antes de viajar.';

interface Mailed {
  userId: number;
  subjectId: string;
  noticeIds: number[];
}

export const awareUrl = (scope: Scope, mailed: Mailed): Promise<string> =>
  actionUrl(scope, PATH, mailed);

/** The member's pins that say nothing about travel beyond the mail. */
async function coveredBy(
  scope: Scope,
  mailed: Mailed
): Promise<{ ids: string[]; isAll: boolean }> {
  const { userId, subjectId, noticeIds } = mailed;
  const pins = await pinsOf(scope, subjectId, userId);
  const log = await scope.db
    .selectFrom('threads')
    .innerJoin('notices', 'notices.threadId', 'threads.id')
    .select(['notices.id', 'threadId', 'affectsTravel'])
    .where('subjectId', '=', subjectId)
    .where('notices.id', '>=', Math.min(...noticeIds))
    .orderBy('notices.id')
    .execute();
  const telling = log.filter(
    ({ id, affectsTravel }) => affectsTravel || noticeIds.includes(id)
  );
  const wasMailed = (notice?: { id: number }): boolean =>
    noticeIds.includes(notice?.id ?? 0);
  const covered = pins.filter((pin) =>
    wasMailed(telling.findLast(({ threadId }) => threadId === pin.threadId))
  );
  return {
    ids: covered.map(({ noticeId }) => String(noticeId)),
    isAll: covered.length === pins.length,
  };
}

export const awarePage: Routes = (api, service) =>
  hostAction<Mailed>(api, service, PATH, {
    ask: async (scope, mailed) => ({
      title: 'Confirme que leu o aviso',
      text: (await coveredBy(scope, mailed)).isAll
        ? 'Assim a associação sabe que não precisa telefonar para você.'
        : NEWER,
      button: 'Estou ciente',
    }),
    async act(work, mailed) {
      const { ids, isAll } = await coveredBy(work, mailed);
      await readNotices(work, mailed, { ids });
      return isAll
        ? messagePage('Obrigado', 'A associação já sabe que você está ciente.')
        : messagePage('Falta um aviso', NEWER, OPEN_APP);
    },
  });
