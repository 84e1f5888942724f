import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/touchable.tsx';
import { Text } from '../text.tsx';
import { makeStyles } from '../theme/theme.ts';
import { radius, space } from '../theme/tokens.ts';

/** The width of a `small` avatar. */
const AVATAR_COLUMN_WIDTH = 28;

interface BubbleRowProps {
  /** The reader's own messages are on the right. */
  isOwn: boolean;
  /** Null keeps the avatar's column empty, and undefined omits the column. */
  avatar?: ReactElement | null;
  children: ReactNode;
}

/** Places one chat message, at most 78% wide, on its sender's side. */
export function BubbleRow({ isOwn, avatar, children }: BubbleRowProps): ReactElement {
  const styles = useStyles();
  const side = isOwn ? 'flex-end' : 'flex-start';
  return (
    <View style={[styles.row, { justifyContent: side }]}>
      {avatar !== undefined && <View style={styles.avatarColumn}>{avatar}</View>}
      <View style={[styles.content, { alignItems: side }]}>{children}</View>
    </View>
  );
}

const TEXT_COLORS = { own: 'onAccent', other: 'text', deleted: 'muted' } as const;

interface BubbleProps {
  text: string;
  variant: keyof typeof TEXT_COLORS;
  /** Opens the message's menu, on a press or a long press. */
  onOpenMenu?: () => void;
}

export function Bubble({ text, variant, onOpenMenu }: BubbleProps): ReactElement {
  const styles = useStyles();
  const style = [styles.bubble, styles[variant]];
  const content = <Text color={TEXT_COLORS[variant]}>{text}</Text>;
  if (!onOpenMenu) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onOpenMenu} onLongPress={onOpenMenu} style={style}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  avatarColumn: { width: AVATAR_COLUMN_WIDTH },
  content: { width: '78%', gap: space.xs },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  own: {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    borderTopRightRadius: radius.small,
  },
  other: { backgroundColor: colors.surface, borderTopLeftRadius: radius.small },
  deleted: {},
}));
