import { deleteOwned, type PersonalData } from '../platform/personalData';

export const fileData: PersonalData = {
  tables: ['files'],
  async export({ db, cipher }, userId) {
    const files = await db
      .selectFrom('files')
      .selectAll()
      .where('userId', '=', userId)
      .execute();
    return {
      photos: files.map(({ id, createdAt, jpeg }) => ({
        id,
        createdAt,
        jpegBase64: cipher.openBytes(jpeg).toString('base64'),
      })),
    };
  },
  erase: ({ db }, userId) => deleteOwned(db, userId, 'files'),
};
