import { z } from 'zod';
import { emptyResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../api/page.ts';
import { userSummarySchema } from '../users/user.ts';
import { idParamsSchema, idSchema } from '../validation/id.ts';
import { standingSchema } from './community.ts';

const teamRoleSchema = z.enum(['member', 'host', 'owner']);
export type TeamRole = z.infer<typeof teamRoleSchema>;

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const teamEndpoints = {
  setMemberRole: {
    method: 'PUT',
    path: '/communities/{id}/members/{userId}/role',
    summary: 'Appoint or dismiss a co-host, or hand my community over and stay as a co-host',
    params: memberParamsSchema,
    body: z.object({ role: teamRoleSchema }),
    response: emptyResponseSchema,
  },
  listNonMembers: {
    method: 'GET',
    path: '/communities/{id}/non-members',
    summary: 'List who asked to join my community, or who is banned from it, oldest first',
    params: idParamsSchema,
    query: pageQuerySchema.extend({ standing: standingSchema.default('requested') }),
    response: createPageSchema(userSummarySchema),
  },
  approveMember: {
    method: 'PUT',
    path: '/communities/{id}/members/{userId}',
    summary: 'Approve a request to join my community',
    params: memberParamsSchema,
    response: emptyResponseSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/communities/{id}/members/{userId}',
    summary: 'Remove a member of my community, who can join again',
    params: memberParamsSchema,
    response: emptyResponseSchema,
  },
  declineRequest: {
    method: 'DELETE',
    path: '/communities/{id}/requests/{userId}',
    summary: 'Decline a request to join my community',
    params: memberParamsSchema,
    response: emptyResponseSchema,
  },
  banMember: {
    method: 'PUT',
    path: '/communities/{id}/bans/{userId}',
    summary: 'Ban a member or an applicant from my community and its events',
    params: memberParamsSchema,
    response: emptyResponseSchema,
  },
  unbanMember: {
    method: 'DELETE',
    path: '/communities/{id}/bans/{userId}',
    summary: 'Lift a ban, without restoring the membership',
    params: memberParamsSchema,
    response: emptyResponseSchema,
  },
} satisfies EndpointGroup;
