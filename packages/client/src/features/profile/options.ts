import { LEVEL_LABELS, SKILLS } from '@turnout/domain/interests/skill.ts';

export const SKILL_OPTIONS = SKILLS.map((skill) => ({ value: skill, label: LEVEL_LABELS[skill] }));

/** People are matched by equal goals, which a shared list makes likely. */
export const SUGGESTED_GOALS = [
  'Meet new people',
  'Get fitter',
  'Build a routine',
  'Train for a race',
  'Try a new sport',
  'Get outdoors',
  'Manage my weight',
  'Unwind',
];
