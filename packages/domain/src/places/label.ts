/** Splits "Roundhay Park, Leeds, United Kingdom" at its first comma. */
export function splitPlaceLabel(label: string): { name: string; region: string } {
  const [name = '', ...regionParts] = label.split(',');
  return { name: name.trim(), region: regionParts.join(',').trim() };
}
