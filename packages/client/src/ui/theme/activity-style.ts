import { ACTIVITIES, ACTIVITY_LABELS, type Activity } from '@turnout/domain/interests/activity.ts';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower from 'lucide-react-native/icons/flower';
import Football from 'lucide-react-native/icons/football';
import Footprints from 'lucide-react-native/icons/footprints';
import Leaf from 'lucide-react-native/icons/leaf';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mountain from 'lucide-react-native/icons/mountain';
import PersonCycling from 'lucide-react-native/icons/person-cycling';
import PersonRunning from 'lucide-react-native/icons/person-running';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Shapes from 'lucide-react-native/icons/shapes';
import TableTennis from 'lucide-react-native/icons/table-tennis';
import TennisBall from 'lucide-react-native/icons/tennis-ball';
import Users from 'lucide-react-native/icons/users';
import type { Option } from '../controls/option.ts';
import { HUES, type Hue, type HueColors } from './hues.ts';
import { useTheme } from './theme.ts';

export const ACTIVITY_STYLES: Record<Activity, { icon: LucideIcon; hue: Hue }> = {
  run: { icon: PersonRunning, hue: HUES.orange },
  walk: { icon: Footprints, hue: HUES.cyan },
  cycling: { icon: PersonCycling, hue: HUES.blue },
  hiking: { icon: Mountain, hue: HUES.brown },
  football: { icon: Football, hue: HUES.green },
  pickleball: { icon: TableTennis, hue: HUES.indigo },
  tennis: { icon: TennisBall, hue: HUES.olive },
  yoga: { icon: Flower, hue: HUES.violet },
  pilates: { icon: PersonStanding, hue: HUES.magenta },
  fitness: { icon: Dumbbell, hue: HUES.red },
  wellness: { icon: Leaf, hue: HUES.teal },
  workshop: { icon: Lightbulb, hue: HUES.amber },
  gathering: { icon: Users, hue: HUES.rose },
  other: { icon: Shapes, hue: HUES.slate },
};

export const ACTIVITY_OPTIONS: Option<Activity>[] = ACTIVITIES.map((activity) => ({
  value: activity,
  label: ACTIVITY_LABELS[activity],
  activity,
}));

/** Returns the activity's icon, and its colours in the current colour scheme. */
export function useActivityStyle(activity: Activity): HueColors & { icon: LucideIcon } {
  const { scheme } = useTheme();
  const { icon, hue } = ACTIVITY_STYLES[activity];
  return { icon, ...hue[scheme] };
}
