import type { Command } from './core/outbox/command.ts';
import { updateMeCommand } from './core/session/me.ts';
import { activityCommands } from './features/activities/commands.ts';
import { setActivityLinkCommand } from './features/activity-links/commands.ts';
import { chatCommands } from './features/chat/commands.ts';
import { communityCommands } from './features/communities/commands.ts';
import { setCoverCommand } from './features/covers/commands.ts';
import { eventCommands } from './features/events/commands.ts';
import { hostingCommands } from './features/hosting/commands.ts';
import { markNotificationsReadCommand } from './features/notifications/commands.ts';
import { setConnectionCommand } from './features/people/commands.ts';
import { postCommands } from './features/posts/commands.ts';
import { setProfilePhotoCommand } from './features/profile/commands.ts';
import { changeWeightCommand } from './features/progress/commands.ts';
import { safetyCommands } from './features/safety/commands.ts';

/** Every command that the outbox can store, so that it can replay them after a restart. */
export const commands: Command[] = [
  updateMeCommand,
  setProfilePhotoCommand,
  ...activityCommands,
  setActivityLinkCommand,
  ...chatCommands,
  ...communityCommands,
  setCoverCommand,
  ...eventCommands,
  ...postCommands,
  ...hostingCommands,
  changeWeightCommand,
  markNotificationsReadCommand,
  setConnectionCommand,
  ...safetyCommands,
];
