export function formatCount(count: number): string {
  // The first locale call loads the locale's data, which would delay the first screen.
  return Math.abs(count) < 1000 ? String(count) : count.toLocaleString('en');
}

/** "1 member" or "1,204 members". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

export function formatPeopleCount(count: number): string {
  return formatQuantity(count, 'person', 'people');
}
