import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createLibraryQuery } from '../query/library-query.ts';
import { Text } from '../text.tsx';
import { palettes, radius, space } from '../theme/tokens.ts';

const CODE_SIZE = 168;
/** Scanners need a margin of four modules. */
const QUIET_ZONE_SIZE = 20;
/** Not every scanner reads an inverted code, so it is dark on white in both colour schemes. */
const colors = palettes.light;

export const qrLibraryQuery = createLibraryQuery('qr-code', async () => ({
  Code: (await import('react-native-qrcode-svg')).default,
}));

interface QrCodeProps {
  value: string;
  /** The accessible name. */
  label: string;
}

export function QrCode({ value, label }: QrCodeProps): ReactElement {
  const { data: library, isError } = useQuery(qrLibraryQuery);
  if (library) {
    return (
      <View accessible role="img" aria-label={label} style={styles.tile}>
        <library.Code value={value} size={CODE_SIZE} color={colors.text} />
      </View>
    );
  }
  return (
    <View style={styles.tile}>
      {isError ? (
        <Text variant="detail" align="center" style={styles.message}>
          The QR code will appear when you&apos;re back online
        </Text>
      ) : (
        <ActivityIndicator accessibilityLabel="Loading" color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: CODE_SIZE + 2 * QUIET_ZONE_SIZE,
    minHeight: CODE_SIZE + 2 * QUIET_ZONE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  message: { padding: space.lg, color: colors.muted },
});
