import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../theme/tokens.ts';
import { columnStyle } from './column.ts';

/** A `Banner` that every `Screen` draws below its header, or null when there is nothing to say. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export function ScreenBanner(): ReactElement | null {
  const banner = use(ScreenBannerContext);
  if (!banner) return null;
  return (
    <View
      style={[
        columnStyle,
        { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
      ]}
    >
      {banner}
    </View>
  );
}
