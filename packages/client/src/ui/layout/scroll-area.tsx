import {
  createContext,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View, type HostInstance, type ScrollViewInstance } from 'react-native';
import { sizes, space } from '../theme/tokens.ts';

/** Scrolls the enclosing `ScrollArea` to `target`. The value is null outside a `ScrollArea`. */
export const ScrollIntoViewContext = createContext<((target: HostInstance) => void) | null>(null);

export function ScrollArea({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<HostInstance>(null);

  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  const scrollIntoView = useCallback((target: HostInstance) => {
    if (!contentRef.current) return;
    target.measureLayout(contentRef.current, (_left, top) => {
      // The margin keeps a field's label visible above its input.
      scrollRef.current?.scrollTo({ y: Math.max(0, top - space.xxxl), animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      // A keyboard can scroll content that has no controls only by focusing the area itself.
      tabIndex={contentHeight > viewportHeight ? 0 : undefined}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      style={{ outlineOffset: -sizes.focusRing }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={contentRef} collapsable={false} style={{ flexGrow: 1 }}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
