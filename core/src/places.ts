/** Sorts best first and numbers the rows so that ties share a place: 1, 1, 3. */
export function withPlaces<Row>(rows: readonly Row[], compare: (a: Row, b: Row) => number) {
  const placed: (Row & { place: number })[] = [];
  for (const row of [...rows].sort(compare)) {
    const above = placed.at(-1);
    const tied = above !== undefined && compare(above, row) === 0;
    placed.push({ ...row, place: tied ? above.place : placed.length + 1 });
  }
  return placed;
}
