import type { ReactElement } from 'react';
import { useLocationPermissionQuery } from '../../core/location-permission.ts';
import { useMe } from '../../core/session/me.ts';
import { SwitchRow } from '../../ui/controls/switch-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { Banner } from '../../ui/status/banner.tsx';
import { DISCOVERABILITY_LABELS } from './profile-fields.tsx';
import { useRequestLocation } from './use-request-location.ts';
import { useSaveSetting } from './use-save-setting.ts';

export function PrivacySettings(): ReactElement {
  const me = useMe();
  const saveSetting = useSaveSetting();
  const requestLocation = useRequestLocation();
  // The setting belongs to the account and the permission to this device, so they can disagree.
  const { data: permission, refetch } = useLocationPermissionQuery();

  async function requestPermission(): Promise<void> {
    await requestLocation();
    await refetch();
  }

  function setLocationSharing(sharesLocation: boolean): void {
    saveSetting({ sharesLocation });
    if (sharesLocation) void requestPermission();
  }

  return (
    <Section title="Privacy">
      <RowGroup>
        <SwitchRow
          label="Location sharing"
          hint={
            me.sharesLocation
              ? "Distances are from where you are. Others may see your home area's name."
              : 'Distances are from your home area, and others see no area name.'
          }
          value={me.sharesLocation}
          onChange={setLocationSharing}
        />
        <SwitchRow
          {...DISCOVERABILITY_LABELS}
          value={me.isDiscoverable}
          onChange={(isDiscoverable) => saveSetting({ isDiscoverable })}
        />
      </RowGroup>
      {me.sharesLocation && permission === 'undetermined' && (
        <Banner
          message="This device hasn't allowed location yet."
          action={{ label: 'Allow', onPress: () => void requestPermission() }}
        />
      )}
      {me.sharesLocation && permission === 'denied' && (
        <Banner
          tone="warning"
          message="Location is off for Turnout in this device's settings, so your home area is used."
        />
      )}
    </Section>
  );
}
