import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import {
  applyTouchMove,
  IDENTITY_TRANSFORM,
  MAX_ZOOM_SCALE,
  type Point,
} from './zoom-transform.ts';

/** Zooms its content on a pinch. Its parent must start at the window's top left corner. */
export function ZoomView({ children }: { children: ReactNode }): ReactElement {
  // `maximumZoomScale` has no effect on Android. A browser zooms the whole page.
  if (Platform.OS === 'android') return <ResponderZoomView>{children}</ResponderZoomView>;
  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

function ResponderZoomView({ children }: { children: ReactNode }): ReactElement {
  const [{ scale, x, y }, setTransform] = useState(IDENTITY_TRANSFORM);
  const [viewport, setViewport] = useState({ x: 0, y: 0, width: 0, height: 0 });
  const touchesRef = useRef<Point[]>([]);

  function recordTouches({ nativeEvent }: GestureResponderEvent): void {
    touchesRef.current = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - viewport.x - viewport.width / 2,
      y: pageY - viewport.y - viewport.height / 2,
    }));
  }

  function handleMove(event: GestureResponderEvent): void {
    const previousTouches = touchesRef.current;
    recordTouches(event);
    const touches = touchesRef.current;
    setTransform((transform) => applyTouchMove(transform, previousTouches, touches, viewport));
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderStart={recordTouches}
      onResponderMove={handleMove}
      style={styles.viewport}
    >
      <View
        style={[styles.content, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
