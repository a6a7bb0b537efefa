import { z } from 'zod';
import { limits, type Range } from '../limits';
import { normalizeLine } from '../text';

// Ids are compared as strings, so those that come in take PostgreSQL's lower case.
export const id = z.guid().toLowerCase();
export const instant = z.iso
  .datetime({ offset: true })
  .regex(/^(19|2)/, 'must be in the years 1900 to 2999');

/** Ids and instants that the server wrote need no second look on the way out. */
export const Id = z.string().meta({ format: 'uuid' });
export const Instant = z.string().meta({ format: 'date-time' });

export const IdParams = z.object({ id });

export function wholeNumber({ min, max }: Range) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.int({ error }).min(min, { error }).max(max, { error });
}

const tooLong = (max: number) => `can be ${max.toLocaleString('en')} characters at most`;

export const optionalLine = (max: number) =>
  z.string().overwrite(normalizeLine).max(max, tooLong(max));

export const line = (max: number) => optionalLine(max).min(1, "can't be empty");

export const paragraphs = (max: number) =>
  z
    .string()
    .overwrite((text) => text.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim())
    .max(max, tooLong(max));

export const name = line(limits.nameLength);

/** A body whose fields are all optional may be left out altogether. */
export const optionalBody = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess((body) => body ?? {}, z.object(shape));

export const ErrorReply = z.object({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type ErrorReply = z.infer<typeof ErrorReply>;

export const Done = z.object({ ok: z.literal(true) });
export const done = () => ({ ok: true }) as const;

export const PageQuery = z.object({ cursor: id.optional() });

/** `nextCursor` is the id of the page's last item while more follow. */
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: Id.nullable() });
export type Page<Item> = { items: Item[]; nextCursor: string | null };
