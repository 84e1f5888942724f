import type { Coordinates } from '@turnout/domain/geo/coordinates.ts';
import { ACTIVITIES } from '@turnout/domain/interests/activity.ts';
import { computeMatchScore } from '@turnout/domain/matching/score.ts';
import type { PeopleFilters } from '@turnout/domain/people/person.ts';
import type { Me } from '@turnout/domain/users/user.ts';
import { mapValues, uniq } from 'es-toolkit';
import { toUnitVector, type UnitVector } from '../../db/distance.ts';
import type { DeclareVariable } from '../../db/json-statement.ts';
import type { Placeholders } from '../../db/statement.ts';
import { tokenizeText } from '../places/tokenize.ts';
import { normalizeGoal, toWordPatterns } from '../users/match-profile.ts';
import { encodeActivityBits, encodeSkillBits } from '../users/skill-bits.ts';
import { createRegion, declareRegion, type Region } from './region.ts';

/** The reader and their filters, in the formats of `match_profiles`. */
export interface MatchCriteria {
  userId: string;
  activityBits: bigint;
  skillBits: bigint;
  /** The score of a near neighbour who has the reader's own interests. */
  maxProfileScore: number;
  goals: string[];
  origin: UnitVector;
  region: Region;
  interestFilter: InterestFilter | null;
  textFilter: TextFilter | null;
}

/** A match has at least one of the activities, and has it at the skill if there is one. */
interface InterestFilter {
  activityBits: bigint;
  skillBits: bigint | null;
}

interface TextFilter {
  namePatterns: string[];
  areaPatterns: string[];
  /** The words of both lists of patterns. */
  words: string;
  goals: string[];
}

/** `MatchCriteria` as the variables of a statement. */
export type Criteria = Placeholders<Omit<MatchCriteria, 'maxProfileScore'>>;

export function toMatchCriteria(
  me: Me,
  origin: Coordinates,
  filters: PeopleFilters,
): MatchCriteria {
  return {
    userId: me.id,
    activityBits: encodeActivityBits(me.interests.map((interest) => interest.activity)),
    skillBits: encodeSkillBits(me.interests),
    maxProfileScore: computeMatchScore(me.interests, {
      activities: me.interests.map(({ activity, skill }) => ({ activity, level: skill })),
      distanceM: 0,
      sharedCommunityCount: 0,
    }),
    goals: uniq(me.goals.map(normalizeGoal)),
    origin: toUnitVector(origin),
    region: createRegion(origin),
    interestFilter: toInterestFilter(filters),
    textFilter: toTextFilter(filters),
  };
}

function toInterestFilter(filters: PeopleFilters): InterestFilter | null {
  const { skill } = filters;
  if (!filters.activity && !skill) return null;
  const activities = filters.activity ? [filters.activity] : ACTIVITIES;
  return {
    activityBits: encodeActivityBits(activities),
    skillBits: skill ? encodeSkillBits(activities.map((activity) => ({ activity, skill }))) : null,
  };
}

function toTextFilter({ q = '', area = '', goal }: PeopleFilters): TextFilter | null {
  if (!q && !area && !goal) return null;
  return {
    namePatterns: toWordPatterns(q),
    areaPatterns: toWordPatterns(area),
    words: tokenizeText(`${q} ${area}`).join(' '),
    goals: goal ? [normalizeGoal(goal)] : [],
  };
}

export function declareCriteria(input: Criteria, declareVariable: DeclareVariable): Criteria {
  const { interestFilter, textFilter } = input;
  return {
    userId: declareVariable(input.userId, 'uuid'),
    activityBits: declareVariable(input.activityBits, 'bigint'),
    skillBits: declareVariable(input.skillBits, 'bigint'),
    goals: declareVariable(input.goals, 'text[]'),
    origin: mapValues(input.origin, (component) => declareVariable(component, 'float8')),
    region: declareRegion(input.region, declareVariable),
    interestFilter: interestFilter && {
      activityBits: declareVariable(interestFilter.activityBits, 'bigint'),
      skillBits: interestFilter.skillBits && declareVariable(interestFilter.skillBits, 'bigint'),
    },
    textFilter: textFilter && {
      namePatterns: declareVariable(textFilter.namePatterns, 'text[]'),
      areaPatterns: declareVariable(textFilter.areaPatterns, 'text[]'),
      words: declareVariable(textFilter.words, 'text'),
      goals: declareVariable(textFilter.goals, 'text[]'),
    },
  };
}
