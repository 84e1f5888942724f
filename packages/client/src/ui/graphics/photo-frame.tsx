import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../controls/action.ts';
import { Touchable } from '../controls/touchable.tsx';
import { makeStyles } from '../theme/theme.ts';
import { radius, space } from '../theme/tokens.ts';
import { Icon } from './icon.tsx';
import { Image } from './image.tsx';

/** Each shape is fixed, so a list does not move when a photo loads. */
type PhotoVariant = 'wide' | 'message' | 'attachment';

export interface PhotoFrameProps {
  /** The accessible name, such as "Photo from Amira". */
  label: string;
  variant?: PhotoVariant;
  onPress: () => void;
  /** Adds an options button, and is also called on a long press. */
  onOpenMenu?: () => void;
  children: ReactNode;
}

export function PhotoFrame({
  label,
  variant = 'wide',
  onPress,
  onOpenMenu,
  children,
}: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles[variant]}>
      <Touchable label={label} onPress={onPress} onLongPress={onOpenMenu} style={styles.frame}>
        {children}
      </Touchable>
      {onOpenMenu && <CornerButton icon={Ellipsis} label="Photo options" onPress={onOpenMenu} />}
    </View>
  );
}

export function CoverFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cover}>
      <View style={styles.frame}>{children}</View>
    </View>
  );
}

interface PickedPhotoProps {
  uri: string;
  variant?: PhotoVariant;
  onRemove: () => void;
}

/** A photo in a composer, before it is sent. */
export function PickedPhoto({ uri, variant = 'wide', onRemove }: PickedPhotoProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles[variant]}>
      <View style={styles.frame}>
        <Image
          source={uri}
          accessible
          accessibilityLabel="Chosen photo"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <CornerButton icon={X} label="Remove photo" onPress={onRemove} />
    </View>
  );
}

function CornerButton({ icon, label, onPress }: Action & { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.cornerTarget}>
      <View style={styles.cornerCircle}>
        <Icon icon={icon} size="small" />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  wide: { width: '100%', aspectRatio: 4 / 3 },
  cover: { width: '100%', aspectRatio: 2 },
  message: { width: '100%', maxWidth: 260, aspectRatio: 1 },
  attachment: { width: 160, height: 120 },
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.fill },
  cornerTarget: { position: 'absolute', top: 0, right: 0, alignItems: 'center' },
  cornerCircle: { padding: space.xs, borderRadius: radius.full, backgroundColor: colors.surface },
}));
