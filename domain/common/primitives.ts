import { z } from 'zod';

/** An identifier that is safe as a Firestore document ID, an object key segment and a URL path segment. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** Milliseconds since the Unix epoch. Every field whose name ends in `At` has this type. */
export const timestampSchema = z.int().nonnegative();

/** A calendar date, `YYYY-MM-DD`, in the time zone of the device that recorded it. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

export const percentSchema = z.number().min(0).max(100);

export const cfiSchema = z.string().startsWith('epubcfi(').max(2000);

export const emptyObjectSchema = z.object({});
