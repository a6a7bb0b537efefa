/** Cuts `text` to `maxLength` code points. A browser capture ignores the ellipsis of `numberOfLines`. */
export function truncateText(text: string, maxLength: number) {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  const prefix = characters.slice(0, maxLength - 1).join('');
  return `${prefix.trimEnd()}…`;
}
