/** The name that results show for a deleted account. */
export const formerPlayerName = 'Former player';

/** Ignores case but not accents, which distinguish names in many languages. */
export const isSameName = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

/** Returns `names` without repetitions and without those in `existingNames`. */
export function filterNewNames(names: readonly string[], existingNames: readonly string[]) {
  return names
    .filter((name, index) => names.findIndex((other) => isSameName(name, other)) === index)
    .filter((name) => !existingNames.some((existing) => isSameName(name, existing)));
}
