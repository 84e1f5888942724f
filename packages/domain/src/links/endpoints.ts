import { z } from 'zod';
import { binaryResponseSchema, type EndpointGroup } from '../api/endpoint.ts';
import { idParamsSchema, idSchema } from '../validation/id.ts';
import { linkTargetSchema, publicLinkSchema } from './link.ts';

/** `token` is null while the event has no invite link. */
const inviteLinkSchema = z.object({ token: z.string().nullable() });

export const linkEndpoints = {
  getLinkTarget: {
    method: 'GET',
    path: '/links/{kind}/{id}',
    summary: 'Get the public event or community that a share link opens',
    isPublic: true,
    params: publicLinkSchema,
    response: linkTargetSchema,
  },
  getLinkCover: {
    method: 'GET',
    path: '/links/{kind}/{id}/cover.jpg',
    summary: 'Get the cover photo of a public event or community',
    isPublic: true,
    params: publicLinkSchema,
    response: binaryResponseSchema,
    responseMediaType: 'image/jpeg',
  },
  getInviteLink: {
    method: 'GET',
    path: '/events/{id}/invite-link',
    summary: 'Get the invite link of an event that I host. A series has one for all its dates',
    params: idParamsSchema,
    response: inviteLinkSchema,
  },
  createInviteLink: {
    method: 'PUT',
    path: '/events/{id}/invite-link',
    summary: 'Create the invite link of an invite-only event, unless it has one',
    params: idParamsSchema,
    response: inviteLinkSchema,
  },
  revokeInviteLink: {
    method: 'DELETE',
    path: '/events/{id}/invite-link',
    summary: 'Revoke the invite link. Those who have opened it stay invited',
    params: idParamsSchema,
    response: inviteLinkSchema,
  },
  acceptInviteLink: {
    method: 'PUT',
    path: '/invite-links/{token}/acceptance',
    summary: 'Become invited to the event of an invite link',
    params: z.object({ token: idSchema }),
    response: linkTargetSchema,
  },
} satisfies EndpointGroup;
