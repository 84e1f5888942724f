import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../platform/context.ts';
import type { ScannerFailure, ScannerProps } from '../../platform/scanner.ts';
import { createLibraryQuery } from '../query/library-query.ts';
import { EmptyState } from '../status/empty-state.tsx';
import { makeStyles } from '../theme/theme.ts';
import { radius } from '../theme/tokens.ts';

const FAILURE_MESSAGES: Record<ScannerFailure, string> = {
  denied: 'Allow Turnout to use the camera in your settings',
  unavailable: "The camera couldn't be started",
};

/** Loads the scanner's code. Call it early where the scanner will be needed offline. */
export function useScannerComponent({ enabled = true } = {}): UseQueryResult<
  ComponentType<ScannerProps>
> {
  return useQuery({ ...createLibraryQuery('scanner', usePlatform().loadScanner), enabled });
}

export function Scanner({ onScan }: Pick<ScannerProps, 'onScan'>): ReactElement {
  const styles = useStyles();
  const { data: Camera, isLoadingError, refetch } = useScannerComponent();
  const [failure, setFailure] = useState<ScannerFailure | null>(null);

  function restartCamera(): void {
    setFailure(null);
    void refetch();
  }

  if (failure !== null || isLoadingError) {
    return (
      <EmptyState
        icon={CameraOff}
        tone="neutral"
        message={FAILURE_MESSAGES[failure ?? 'unavailable']}
        action={{ label: 'Try again', onPress: restartCamera }}
      />
    );
  }
  return (
    <View accessible role="img" aria-label="Camera" style={styles.frame}>
      {Camera && <Camera onScan={onScan} onFailure={setFailure} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
