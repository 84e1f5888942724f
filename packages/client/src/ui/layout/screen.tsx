import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext, PINNED_TEXT_MAX_SCALE } from '../theme/font-scale.ts';
import { makeStyles } from '../theme/theme.ts';
import { space } from '../theme/tokens.ts';
import { columnStyle } from './column.ts';
import { ScreenBanner } from './screen-banner.tsx';
import { ScrollArea } from './scroll-area.tsx';

interface ScreenProps {
  /** A `ScreenHeader`, followed by anything else that stays above the body. */
  header?: ReactNode;
  /**
   * - `scroll`: a padded, scrolling column whose children are spaced as sections.
   * - `fixed`: an unpadded column, for a body that scrolls itself, such as `QueryList`.
   * - `full-width`: as `fixed`, across the whole window, for maps.
   */
  layout?: 'scroll' | 'fixed' | 'full-width';
  /** A `Hero` that scrolls with the body. It requires the `scroll` layout. */
  hero?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  header,
  layout = 'scroll',
  hero,
  footer,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const footerInset = footer ? bottomInset : 0;
  const bodyInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView
      role="main"
      // Android draws edge to edge, so neither system resizes the window for the keyboard.
      behavior="padding"
      keyboardVerticalOffset={-footerInset}
      style={[
        styles.screen,
        {
          paddingTop: header ? 0 : insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <MaxFontScaleContext value={PINNED_TEXT_MAX_SCALE}>
        {header}
        {/* A hero continues the header, so the banner follows both. */}
        {!hero && <ScreenBanner />}
      </MaxFontScaleContext>
      {layout === 'scroll' ? (
        <ScrollArea>
          {hero}
          {hero ? <ScreenBanner /> : null}
          <View style={[styles.scrollingBody, { marginBottom: bodyInset }]}>{children}</View>
        </ScrollArea>
      ) : (
        <View style={[{ flex: 1, marginBottom: bodyInset }, layout === 'fixed' && columnStyle]}>
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: footerInset }]}>
          <MaxFontScaleContext value={PINNED_TEXT_MAX_SCALE}>
            <View style={styles.footerContent}>{footer}</View>
          </MaxFontScaleContext>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollingBody: {
    ...columnStyle,
    flexGrow: 1,
    gap: space.xl,
    padding: space.lg,
    paddingBottom: space.xxl,
  },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  footerContent: {
    ...columnStyle,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
