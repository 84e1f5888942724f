import Bell from 'lucide-react-native/icons/bell';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTimeout } from '../../platform/use-timeout.ts';
import { IconButton } from '../controls/icon-button.tsx';
import { Touchable } from '../controls/touchable.tsx';
import { IconTile } from '../graphics/icon-tile.tsx';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { Row, Stack } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { MaxFontScaleContext, PINNED_TEXT_MAX_SCALE } from '../theme/font-scale.ts';
import { useEntranceProgress } from '../theme/motion.ts';
import { makeStyles } from '../theme/theme.ts';
import { floatingShadow, radius, sizes, space } from '../theme/tokens.ts';

const DURATION_MS = 7000;

interface NotificationPopupProps {
  title: string;
  body: string;
  onOpen: () => void;
  /** Called when it is opened, dismissed or timed out. */
  onClose: () => void;
}

/** A notification inside the app. It floats below the header, whose controls stay usable. */
export function NotificationPopup({
  title,
  body,
  onOpen,
  onClose,
}: NotificationPopupProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useEntranceProgress();
  useAnnouncement(title);

  const [isHovered, setIsHovered] = useState(false);
  useTimeout(onClose, isHovered ? null : DURATION_MS);

  function handlePress(): void {
    onClose();
    onOpen();
  }

  return (
    <View role="alert" style={[styles.region, { top: insets.top + sizes.header + space.sm }]}>
      <Animated.View
        onPointerEnter={() => setIsHovered(true)}
        onPointerLeave={() => setIsHovered(false)}
        style={[styles.popup, { opacity }]}
      >
        <Touchable role="link" onPress={handlePress} style={styles.content}>
          <Row gap="md">
            <IconTile icon={Bell} tone="accent" />
            <MaxFontScaleContext value={PINNED_TEXT_MAX_SCALE}>
              <Stack flex>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {title}
                </Text>
                <Text variant="detail" color="muted" numberOfLines={2}>
                  {body}
                </Text>
              </Stack>
            </MaxFontScaleContext>
          </Row>
        </Touchable>
        <IconButton icon={X} label="Dismiss" variant="muted" onPress={onClose} />
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  region: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  popup: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
    pointerEvents: 'auto',
  },
  content: { flex: 1, paddingVertical: space.md, paddingLeft: space.md },
}));
