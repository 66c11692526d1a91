// The association's pictures: uploads that a stay or an article shows.
import { flag } from '../platform/database/queries';
import { invalid } from '../platform/errors';
import type { Work } from '../platform/service';

import { profilePhotos } from './store';

export async function detachFiles(
  { db }: Work,
  recordId: string
): Promise<void> {
  await db.deleteFrom('attachments').where('recordId', '=', recordId).execute();
}

/** Sets a record's pictures, given by the field that names them. */
export async function attachFiles(
  work: Work,
  authorId: number,
  recordId: string,
  byField: Record<string, (string | null)[]>,
  visible: boolean
): Promise<void> {
  const { db } = work;
  await detachFiles(work, recordId);
  for (const [field, ids] of Object.entries(byField)) {
    for (const fileId of new Set(ids.filter((id) => id !== null))) {
      // It now outlives its uploader's account.
      await db
        .updateTable('files')
        .set({ userId: null })
        .where('id', '=', fileId)
        .where((eb) => eb('userId', '=', authorId).or('userId', 'is', null))
        .where(
          'id',
          'not in',
          profilePhotos(db).where('users.id', '=', authorId)
        )
        .returning('id')
        .executeTakeFirstOrThrow(() =>
          invalid({ [field]: 'Foto não encontrada. Envie-a de novo.' })
        );
      await db
        .insertInto('attachments')
        .values({ fileId, recordId, visible: flag(visible) })
        .onConflict((clash) => clash.doNothing())
        .execute();
    }
  }
}
