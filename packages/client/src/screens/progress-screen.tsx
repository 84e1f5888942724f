import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import type { ProgressTab, ScreenProps } from '../core/routes.ts';
import { MilestonesTab } from '../features/achievements/milestones-tab.tsx';
import { HistoryTab } from '../features/progress/history-tab.tsx';
import { WeightFooter } from '../features/progress/weight-footer.tsx';
import { WeightTab } from '../features/progress/weight-tab.tsx';
import { Button } from '../ui/controls/button.tsx';
import type { Option } from '../ui/controls/option.ts';
import { SegmentedControl } from '../ui/controls/segmented-control.tsx';
import { ScreenHeader } from '../ui/layout/screen-header.tsx';
import { Screen } from '../ui/layout/screen.tsx';

const TAB_OPTIONS: Option<ProgressTab>[] = [
  { value: 'weight', label: 'Weight' },
  { value: 'history', label: 'History' },
  { value: 'milestones', label: 'Milestones' },
];
const TAB_COMPONENTS = { weight: WeightTab, history: HistoryTab, milestones: MilestonesTab };

export function ProgressScreen({ navigation, route }: ScreenProps<'Progress'>): ReactElement {
  // A link can hold any text as its `tab`.
  const tab = TAB_OPTIONS.find(({ value }) => value === route.params?.tab)?.value ?? 'weight';
  const Tab = TAB_COMPONENTS[tab];
  return (
    <Screen
      layout="fixed"
      header={
        <ScreenHeader
          title="Progress"
          actions={
            <Button
              label="Import"
              accessibleName="Import activities"
              icon={FileUp}
              variant="plain"
              size="compact"
              onPress={() => navigation.navigate('Import')}
            />
          }
        >
          <SegmentedControl
            label="Show"
            options={TAB_OPTIONS}
            value={tab}
            onChange={(newTab) => navigation.setParams({ tab: newTab })}
          />
        </ScreenHeader>
      }
      footer={tab === 'weight' && <WeightFooter />}
    >
      <Tab />
    </Screen>
  );
}
