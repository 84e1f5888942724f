import X from 'lucide-react-native/icons/x';
import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../controls/icon-button.tsx';
import { Divider } from '../layout/divider.tsx';
import { ScrollArea, ScrollIntoViewContext } from '../layout/scroll-area.tsx';
import { Row } from '../layout/stack.tsx';
import { Text } from '../text.tsx';
import { MaxFontScaleContext, PINNED_TEXT_MAX_SCALE } from '../theme/font-scale.ts';
import { sizes, space } from '../theme/tokens.ts';
import { useConfirmStore } from './confirm-store.ts';
import { ConfirmOutlet } from './confirm.tsx';
import { ModalFrame } from './modal-frame.tsx';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called after dismissal. Open a sibling sheet or a system picker here: iOS refuses sooner. */
  onClosed?: () => void;
  /**
   * - `scroll`: padded, as tall as its content, and scrolling when that does not fit.
   * - `fixed`: unpadded and full height, for a body that scrolls itself, or a map.
   */
  layout?: 'scroll' | 'fixed';
  /** Pinned below the body. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, or a centred dialog on a wide window. `children` mount each time it opens. */
export function Sheet({
  title,
  isOpen,
  onClose,
  onClosed,
  layout = 'scroll',
  footer,
  children,
}: SheetProps): ReactElement {
  const sheetId = useId();
  const { addSheet, removeSheet } = useConfirmStore().getState();
  const isWide = useWindowDimensions().width > sizes.columnWidth;

  return (
    <ModalFrame
      label={title}
      placement={isWide ? 'center' : 'bottom'}
      isFullHeight={layout === 'fixed'}
      isOpen={isOpen}
      onClose={onClose}
      onOpened={() => addSheet(sheetId)}
      onClosed={() => {
        removeSheet(sheetId);
        onClosed?.();
      }}
    >
      <Row justify="space-between" style={styles.header}>
        <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <IconButton icon={X} label="Close" variant="muted" onPress={onClose} />
      </Row>
      {layout === 'scroll' ? (
        <ScrollArea>
          <View style={styles.scrollingBody}>{children}</View>
        </ScrollArea>
      ) : (
        <ScrollIntoViewContext value={null}>
          <View style={styles.fixedBody}>{children}</View>
        </ScrollIntoViewContext>
      )}
      {footer ? (
        <MaxFontScaleContext value={PINNED_TEXT_MAX_SCALE}>
          <Divider />
          <View style={styles.footer}>{footer}</View>
        </MaxFontScaleContext>
      ) : null}
      {isOpen && <ConfirmOutlet sheetId={sheetId} />}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.xs },
  scrollingBody: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  fixedBody: { flex: 1 },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.md },
});
