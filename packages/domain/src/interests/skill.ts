export const SKILLS = ['beginner', 'intermediate', 'advanced'] as const;
export type Skill = (typeof SKILLS)[number];

/** A user has a skill; an event has a level, which can also be "all". */
export const LEVELS = ['all', ...SKILLS] as const;
export type Level = (typeof LEVELS)[number];

export const LEVEL_LABELS: Record<Level, string> = {
  all: 'All levels',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};
