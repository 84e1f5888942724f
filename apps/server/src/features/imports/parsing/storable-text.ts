/** PostgreSQL cannot store NUL, and cutting a text can split a surrogate pair. */
export function toStorableText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replaceAll('\0', '').toWellFormed();
}
