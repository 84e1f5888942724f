import { interestListSchema, type Interest } from '@turnout/domain/interests/interest.ts';
import { placeSchema, type Place } from '@turnout/domain/places/place.ts';
import { getHome } from '@turnout/domain/users/home.ts';
import { profileFieldsSchema, type Me, type ProfileChanges } from '@turnout/domain/users/user.ts';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

export interface ProfileFormValues {
  displayName: string;
  home: Place | null;
  interests: Interest[];
  goals: string[];
}

export const EMPTY_PROFILE_FORM: ProfileFormValues = {
  displayName: '',
  home: null,
  interests: [],
  goals: [],
};

export const profileFormSchema = z.object({
  displayName: profileFieldsSchema.shape.displayName,
  home: z.object(placeSchema.shape, 'Choose your home area'),
  interests: interestListSchema.min(1, 'Choose at least one activity'),
  goals: profileFieldsSchema.shape.goals,
});

export function toProfileFormValues(me: Me): ProfileFormValues {
  const { displayName, interests, goals } = me;
  const home = getHome(me);
  return { displayName, interests, goals, home: home && { ...home, label: me.homeLabel ?? '' } };
}

/** Only the fields that differ, so that saving does not undo an edit made on another device. */
export function getProfileChanges(
  initialValues: ProfileFormValues,
  { displayName, home, interests, goals }: ProfileFormValues,
): ProfileChanges {
  const changes: ProfileChanges = {};
  if (displayName.trim() !== initialValues.displayName) changes.displayName = displayName.trim();
  if (!isEqual(interests, initialValues.interests)) changes.interests = interests;
  if (!isEqual(goals, initialValues.goals)) changes.goals = goals;
  if (home && !isEqual(home, initialValues.home)) {
    changes.homeLat = home.lat;
    changes.homeLon = home.lon;
    changes.homeLabel = home.label;
  }
  return changes;
}
