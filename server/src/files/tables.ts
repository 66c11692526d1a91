export interface FileTables {
  files: {
    id: string;
    /** Null once a stay or an article has taken the picture. */
    userId: number | null;
    createdAt: string;
    /** Encrypted. */
    jpeg: Buffer;
  };
}
