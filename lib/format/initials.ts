/** The first letters of a name's first two words, skipping symbols such as "&". */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (initials.slice(0, 2).join('') || ([...name.trim()][0] ?? '')).toUpperCase();
}
