import { z } from 'zod';
import { MOVEMENT_TYPES } from '../activities/movement-type.ts';
import { ACTIVITIES } from '../interests/activity.ts';
import { LEVELS, SKILLS } from '../interests/skill.ts';

export const activitySchema = z.enum(ACTIVITIES, 'Choose an activity');

export const skillSchema = z.enum(SKILLS, 'Choose a skill level');
export const levelSchema = z.enum(LEVELS, 'Choose a level');

export const movementTypeSchema = z.enum(MOVEMENT_TYPES, 'Choose run, walk, ride or other');
