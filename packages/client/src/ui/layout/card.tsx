import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/touchable.tsx';
import { makeStyles } from '../theme/theme.ts';
import { radius, sizes, space } from '../theme/tokens.ts';

interface CardProps {
  /** Makes the body a button, whose accessible name is its text. */
  onPress?: () => void;
  /** `none` lets a map or a photo reach the edges. */
  padding?: 'lg' | 'none';
  /** A sibling of the pressable area, so it may hold buttons. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Card({ padding = 'lg', footer, children, onPress }: CardProps): ReactElement {
  const styles = useStyles();
  const bodyStyle = [
    styles.body,
    { padding: space[padding], paddingBottom: footer ? space.sm : space[padding] },
  ];
  return (
    <View style={styles.card}>
      {onPress ? (
        <Touchable onPress={onPress} style={bodyStyle}>
          {children}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  body: {
    gap: space.md,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    outlineOffset: -sizes.focusRing,
  },
  footer: { gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.md },
}));
