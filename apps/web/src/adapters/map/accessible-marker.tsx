import type { MapMarker } from '@turnout/client/platform/map.ts';
import { opacity, radius, sizes } from '@turnout/client/ui/theme/tokens.ts';
import { Marker } from '@vis.gl/react-maplibre';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

export function AccessibleMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { lat, lon, label, content, onPress } = marker;
  return (
    <Marker latitude={lat} longitude={lon}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View role="img" aria-label={label}>
          {content}
        </View>
      )}
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  pressed: { opacity: opacity.pressed },
});
