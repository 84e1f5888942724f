export const ROLE_LABELS = { member: 'Member', host: 'Host' };

export function formatMemberCount(memberCount: number): string {
  return memberCount === 1 ? '1 member' : `${memberCount.toLocaleString('en')} members`;
}
