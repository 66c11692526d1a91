import { randomUUID } from 'node:crypto';

import { DAY_MS, shift, type StoredFile } from '@agenda/contract';

import { found, invalid } from '../platform/errors';
import type { Viewer } from '../platform/http/api';
import type { Scope, Work } from '../platform/service';

export async function storeFile(
  work: Work,
  userId: number,
  jpeg: Buffer
): Promise<StoredFile> {
  const id = randomUUID();
  await work.db
    .insertInto('files')
    .values({
      id,
      userId,
      createdAt: work.now,
      jpeg: work.cipher.sealBytes(jpeg),
    })
    .execute();
  return { id };
}

/** A member's upload is theirs alone; the association's pictures are shared. */
export async function readFile(
  { db, cipher }: Scope,
  viewer: Viewer,
  id: string
): Promise<Buffer> {
  const file = await db
    .selectFrom('files')
    .select('jpeg')
    .where('id', '=', id)
    .where((eb) => eb('userId', '=', viewer.userId).or('userId', 'is', null))
    .executeTakeFirst();
  return cipher.openBytes(found(file, 'Foto não encontrada.').jpeg);
}

export async function requireOwnFile(
  { db }: Scope,
  userId: number,
  id: string | null,
  field: string
): Promise<void> {
  if (id) {
    await db
      .selectFrom('files')
      .select('id')
      .where('id', '=', id)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(() =>
        invalid({ [field]: 'Foto não encontrada. Escolha-a de novo.' })
      );
  }
}

export async function removeFile(
  { db }: Work,
  id: string | null
): Promise<void> {
  await db.deleteFrom('files').where('id', '=', id).execute();
}

/** Uploads whose form was never saved. */
export async function removeAbandonedFiles({ db, now }: Work): Promise<void> {
  await db
    .deleteFrom('files')
    .where('userId', 'is not', null)
    .where('createdAt', '<', shift(now, -DAY_MS))
    .where(
      'id',
      'not in',
      db
        .selectFrom('users')
        .select('photoFileId')
        .where('photoFileId', 'is not', null)
    )
    .execute();
}
