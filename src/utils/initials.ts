/** Returns the first letters of the first and last words of `name`, in upper case. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return [letters[0], ...letters.slice(1).slice(-1)].join('').toUpperCase();
}
