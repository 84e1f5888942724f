import type { BlockedUser } from '@turnout/domain/safety/endpoints.ts';
import type { ReportFields } from '@turnout/domain/safety/report.ts';
import type { Command } from '../../core/outbox/command.ts';
import { setCachedResponse } from '../../core/query/cache.ts';
import { removeUserFromCache } from './remove-user-from-cache.ts';

export const setBlockCommand: Command<{ user: BlockedUser; isBlocked: boolean }> = {
  type: 'safety.set-block',
  describe: ({ user, isBlocked }) => `${isBlocked ? 'Block' : 'Unblock'} ${user.displayName}`,
  getSubject: ({ user }) => `block:${user.id}`,
  isCollapsible: true,
  async send({ api, queryClient }, { user, isBlocked }) {
    const input = { params: { userId: user.id } };
    await (isBlocked ? api.blockUser(input) : api.unblockUser(input));
    // A response that arrived while this entry waited may have put the user back.
    if (isBlocked) removeUserFromCache(queryClient, user.id);
    void queryClient.invalidateQueries();
    await setCachedResponse(queryClient, 'listBlocks', {}, await api.listBlocks());
  },
};

export const createReportCommand: Command<{ reportId: string; fields: ReportFields }> = {
  type: 'safety.create-report',
  describe: ({ fields }) => `Send your ${fields.subjectKind} report`,
  getSubject: ({ reportId }) => `report:${reportId}`,
  async send({ api }, { reportId, fields }) {
    await api.createReport({ params: { id: reportId }, body: fields });
  },
};

export const safetyCommands: Command[] = [setBlockCommand, createReportCommand];
