export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

/** "1 member" or "1,204 members". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

export function formatPeopleCount(count: number): string {
  return formatQuantity(count, 'person', 'people');
}
