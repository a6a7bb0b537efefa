export type Ranked<Row> = Row & { rank: number };

/** Sorts `rows` by `compare` and numbers them. Rows that compare equal share a rank: 1, 1, 3. */
export function assignRanks<Row>(rows: readonly Row[], compare: (a: Row, b: Row) => number) {
  const ranked: Ranked<Row>[] = [];
  for (const row of [...rows].sort(compare)) {
    const previous = ranked.at(-1);
    const isTied = previous !== undefined && compare(previous, row) === 0;
    ranked.push({ ...row, rank: isTied ? previous.rank : ranked.length + 1 });
  }
  return ranked;
}
