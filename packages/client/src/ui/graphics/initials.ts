/** Returns the first character of the first and last words of `name`, in upper case. */
export function getInitials(name: string): string {
  // Array.from splits by code point, which keeps a surrogate pair whole.
  const [first = '', ...others] = name
    .normalize()
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
