import { MILESTONES, type AchievementCode } from '@turnout/domain/achievements/targets.ts';
import { formatDistance } from '@turnout/domain/units/distance.ts';
import type { Units } from '@turnout/domain/users/user.ts';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { HUES, type Hue } from '../../ui/theme/hues.ts';

export const ACHIEVEMENT_STYLES: Record<AchievementCode, { icon: LucideIcon; hue: Hue }> = {
  'first-activity': { icon: Footprints, hue: HUES.green },
  'activities-10': { icon: Flame, hue: HUES.orange },
  'activities-50': { icon: Trophy, hue: HUES.amber },
  'distance-100km': { icon: Route, hue: HUES.blue },
  'first-hosted-event': { icon: Megaphone, hue: HUES.violet },
  'communities-5': { icon: Users, hue: HUES.rose },
};

const TITLES: Record<AchievementCode, string> = {
  'first-activity': 'First activity',
  'activities-10': '10 activities',
  'activities-50': '50 activities',
  'distance-100km': '100 km',
  'first-hosted-event': 'First hosted event',
  'communities-5': '5 communities joined',
};

export function getAchievementTitle(code: AchievementCode, units: Units): string {
  const { metric, target } = MILESTONES[code];
  if (metric !== 'totalDistanceM') return TITLES[code];
  const conversion = units === 'imperial' ? ` (${formatDistance(target, units)})` : '';
  return `${TITLES[code]}${conversion} in total`;
}
