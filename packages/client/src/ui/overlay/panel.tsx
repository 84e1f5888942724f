import type { ReactElement, ReactNode } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceProgress } from '../theme/motion.ts';
import { makeStyles } from '../theme/theme.ts';
import { floatingShadow, radius, sizes, space } from '../theme/tokens.ts';

export interface PanelProps {
  placement: 'bottom' | 'center';
  isFullHeight?: boolean;
  children: ReactNode;
}

/** The surface of a sheet or dialog. It slides up on mount. */
export function Panel({ placement, isFullHeight = false, children }: PanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [space.xxxl, 0],
  });
  return (
    <Animated.View
      style={[
        styles.panel,
        styles[placement],
        {
          flexGrow: isFullHeight ? 1 : 0,
          paddingBottom: placement === 'bottom' ? insets.bottom : 0,
          transform: [{ translateY }],
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  bottom: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  center: { maxWidth: sizes.dialogWidth, borderRadius: radius.sheet },
}));
