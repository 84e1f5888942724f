import { z } from 'zod';

export const SKILLS = ['beginner', 'intermediate', 'advanced'] as const;
export const skillSchema = z.enum(SKILLS, 'Choose a skill level');
export type Skill = z.infer<typeof skillSchema>;

/** A user has a skill; an event has a level, which can also be "all". */
export const LEVELS = ['all', ...SKILLS] as const;
export const levelSchema = z.enum(LEVELS, 'Choose a level');
export type Level = z.infer<typeof levelSchema>;

export const LEVEL_LABELS: Record<Level, string> = {
  all: 'All levels',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};
