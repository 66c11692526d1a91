import type { Flag } from '../platform/database/queries';

export interface FileTables {
  /** `visible` is off while only staff can see the record. */
  attachments: { fileId: string; recordId: string; visible: Flag };
  files: {
    id: string;
    /** Null once a stay or an article has taken the picture. */
    userId: number | null;
    createdAt: string;
    /** Encrypted. */
    jpeg: Buffer;
  };
}
