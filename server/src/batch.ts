import type { Context } from './context';

/** Runs `task` for each of `items` in turn. A failure is logged and does not stop the others. */
export async function processEach<Item extends { id: string }>(
  { log }: Context,
  items: Item[],
  task: (item: Item) => Promise<unknown>,
) {
  for (const item of items) {
    await task(item).catch((error: unknown) => log.error(error, `Task failed for ${item.id}`));
  }
}
