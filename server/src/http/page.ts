import type { Page } from '@fullside/core/wire';

/** Turns the rows of a query limited to `size + 1` into a page. */
export function pageOfRows<Row extends { id: string }>(rows: Row[], size: number): Page<Row> {
  const items = rows.slice(0, size);
  return { items, nextCursor: rows.length > size ? (items.at(-1)?.id ?? null) : null };
}
