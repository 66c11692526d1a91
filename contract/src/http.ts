import * as z from 'zod';

export const PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const PHOTO_TOO_LARGE = 'A foto deve ter no máximo 5 MB.';

export const pageQuery = z.object({
  cursor: z.string().max(400).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .transform((limit) => Math.min(limit, MAX_PAGE_SIZE))
    .default(PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(
  item: Item
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const refusalBody = z.object({
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** What an earlier request with the same `Idempotency-Key` created. */
  saved: z.unknown().optional(),
});
export type RefusalBody = z.output<typeof refusalBody>;

export const acknowledgement = z.object({ message: z.string() });
export type Acknowledgement = z.output<typeof acknowledgement>;

export const storedFile = z.object({ id: z.string() });
export type StoredFile = z.output<typeof storedFile>;

export const mailStatus = z.object({
  size: z.int(),
  oldestAgeSeconds: z.int(),
  /** Mail waits, and SMTP took none at the last try. */
  paused: z.boolean(),
});
export type MailStatus = z.output<typeof mailStatus>;
