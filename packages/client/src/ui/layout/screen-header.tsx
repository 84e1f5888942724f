import { NavigationContext } from '@react-navigation/native';
import type { Activity } from '@turnout/domain/interests/activity.ts';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/icon-button.tsx';
import { useGoBack } from '../hooks/use-go-back.ts';
import { Text } from '../text.tsx';
import { ACTIVITY_STYLES } from '../theme/activity-style.ts';
import { makeStyles, useTheme } from '../theme/theme.ts';
import { sizes, space } from '../theme/tokens.ts';
import { columnStyle } from './column.ts';
import { Row, Stack } from './stack.tsx';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Names the screen in a browser's tab and history. The default is `title`. */
  documentTitle?: string;
  /** `stack` has a back button. `large` has a large title and no back button, for tabs. */
  variant?: 'stack' | 'large';
  /** `IconButton`s, or one compact `Button`. */
  actions?: ReactNode;
  /** Tints the header in this activity's hue. */
  activity?: Activity;
  /** Replaces the back button's navigation, for steps within one screen. */
  onBack?: () => void;
  /** Drawn below the title, inside the gutters: a search field or filter chips. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  documentTitle = title,
  variant = 'stack',
  actions,
  activity,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLarge = variant === 'large';
  const backgroundColor = activity ? ACTIVITY_STYLES[activity].hue[scheme].tint : colors.background;
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.setOptions({ title: documentTitle }), [navigation, documentTitle]);

  return (
    <View
      style={[
        { backgroundColor, paddingTop: insets.top },
        !isLarge && !activity && styles.bordered,
      ]}
    >
      <Row gap="xs" style={[styles.bar, isLarge && styles.largeBar]}>
        {!isLarge && <BackButton onPress={onBack} />}
        <Stack flex>
          <Text
            role="heading"
            variant={isLarge ? 'title' : 'cardTitle'}
            numberOfLines={isLarge ? 2 : 1}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actions}
      </Row>
      {children ? <View style={styles.accessory}>{children}</View> : null}
    </View>
  );
}

function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const goBack = useGoBack();
  return <IconButton icon={ArrowLeft} label="Back" onPress={onPress ?? goBack} />;
}

const useStyles = makeStyles(({ colors }) => ({
  bordered: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  bar: {
    ...columnStyle,
    minHeight: sizes.header,
    paddingVertical: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  largeBar: {
    paddingLeft: space.lg,
    paddingRight: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  accessory: {
    ...columnStyle,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
}));
