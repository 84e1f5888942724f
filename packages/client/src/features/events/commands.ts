import type { Command } from '../../core/outbox/command.ts';

export const eventCommands: Command[] = [];
