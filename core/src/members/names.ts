/** Splits `names` into new ones and those in `existingNames` or earlier in `names`, ignoring case. */
export function partitionNames(names: readonly string[], existingNames: readonly string[]) {
  const seen = new Set(existingNames.map((name) => name.toLowerCase()));
  const newNames: string[] = [];
  const duplicateNames: string[] = [];
  for (const name of names) {
    if (seen.has(name.toLowerCase())) duplicateNames.push(name);
    else newNames.push(name);
    seen.add(name.toLowerCase());
  }
  return { newNames, duplicateNames };
}
