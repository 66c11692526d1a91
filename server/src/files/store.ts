import { randomUUID } from 'node:crypto';

import { DAY_MS, shift, type StoredFile } from '@agenda/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Db } from '../platform/database/engine';
import type { Tables } from '../platform/database/tables';
import { found, invalid } from '../platform/errors';
import type { Viewer } from '../platform/http/api';
import { requireQuota } from '../platform/quota';
import type { Scope, Work } from '../platform/service';
import { deleteSlice, type Sweep } from '../platform/sweeps';

/** Pictures in a stay or an article are the association's, and do not count. */
const MAX_PHOTOS = { member: 100, staff: 1000 };
const FILES_PER_SLICE = 5;

export async function storeFile(
  work: Work,
  { userId, isStaff }: Pick<Viewer, 'userId' | 'isStaff'>,
  jpeg: Buffer
): Promise<StoredFile> {
  await requireQuota(
    work.db.selectFrom('files').where('userId', '=', userId),
    MAX_PHOTOS[isStaff ? 'staff' : 'member'],
    'fotos guardadas. As que não estão em uso são apagadas em um dia.'
  );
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
    .where((eb) =>
      eb('userId', '=', viewer.userId).or(
        eb.exists(
          db
            .selectFrom('attachments')
            .select('fileId')
            .where('fileId', '=', id)
            .$if(!viewer.isStaff, (all) => all.where('visible', '=', 1))
        )
      )
    )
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

export const profilePhotos = (
  db: Db
): SelectQueryBuilder<Tables, 'users', { photoFileId: string | null }> =>
  db
    .selectFrom('users')
    .select('photoFileId')
    .where('photoFileId', 'is not', null);

/** Pictures that nothing shows, once their form has had a day to be saved. */
export const abandonedFiles: Sweep = (work) =>
  deleteSlice(
    work,
    ['files', 'id'],
    sql`"createdAt" < ${shift(work.now, -DAY_MS)}
      and id not in ${profilePhotos(work.db)}
      and id not in (select "fileId" from attachments)`,
    FILES_PER_SLICE
  );
