import type { Units } from '@turnout/domain/users/user.ts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../core/routes.ts';
import { useMe } from '../../core/session/me.ts';
import { LegalRow } from '../../features/auth/legal.tsx';
import { useSignOut } from '../../features/auth/use-sign-out.ts';
import { DownloadDataRow } from '../../features/profile/download-data-row.tsx';
import { NotificationSettings } from '../../features/profile/notification-settings.tsx';
import { PrivacySettings } from '../../features/profile/privacy-settings.tsx';
import { useSaveSetting } from '../../features/profile/use-save-setting.ts';
import { Button } from '../../ui/controls/button.tsx';
import type { Option } from '../../ui/controls/option.ts';
import { SegmentedControl } from '../../ui/controls/segmented-control.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { ScreenHeader } from '../../ui/layout/screen-header.tsx';
import { Screen } from '../../ui/layout/screen.tsx';
import { Section } from '../../ui/layout/section.tsx';

const UNIT_OPTIONS: Option<Units>[] = [
  { value: 'metric', label: 'Metric (km, kg)' },
  { value: 'imperial', label: 'Imperial (mi, lb)' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const me = useMe();
  const saveSetting = useSaveSetting();
  const signOut = useSignOut();

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <Section title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={me.units}
          onChange={(units) => saveSetting({ units })}
        />
      </Section>
      <NotificationSettings />
      <PrivacySettings />
      <Section title="Account">
        <RowGroup>
          <ListRow title="Signed in as" subtitle={me.email ?? me.phone ?? undefined} />
          <ListRow
            title={me.hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => navigation.navigate('Password')}
          />
          <ListRow
            title="Calendar subscription"
            onPress={() => navigation.navigate('CalendarSubscription')}
          />
          <ListRow title="Blocked people" onPress={() => navigation.navigate('BlockedPeople')} />
          <ListRow
            title="Report hidden messages"
            onPress={() => navigation.navigate('EndedChats')}
          />
          <DownloadDataRow />
          <ListRow
            title="Delete account"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </Section>
      <Section title="About">
        <RowGroup>
          <LegalRow page="terms" />
          <LegalRow page="privacy" />
          <LegalRow page="safety" />
          <LegalRow page="contact" />
        </RowGroup>
      </Section>
      <Button label="Sign out" variant="neutral" onPress={() => void signOut()} />
    </Screen>
  );
}
