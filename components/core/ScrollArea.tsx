import { createContext, useCallback, useContext, useEffect, useRef, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardEvents } from './keyboard-avoidance';

/** Space kept above a revealed error, so that its field and label are visible too. */
const REVEAL_MARGIN = 120;

export const RevealContext = createContext<((view: View) => void) | null>(null);

interface ScrollAreaProps extends Pick<ScrollViewProps, 'refreshControl' | 'style'> {
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A vertical scroll for forms. Descendants scroll themselves into view with `useScrollIntoView`. */
export function ScrollArea({ contentStyle, children, ...props }: ScrollAreaProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });
  const pendingTargets = useRef<{ top: number; bottom: number }[]>([]);

  const revealView = useCallback((view: View) => {
    function scrollToFirstTarget() {
      const [target] = pendingTargets.current.splice(0).sort((first, second) => first.top - second.top);
      const { top, height } = viewport.current;
      if (!target || (target.top >= top && target.bottom <= top + height)) return;
      scrollRef.current?.scrollTo({ y: target.top });
    }

    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const margin = Math.min(REVEAL_MARGIN, Math.max(0, viewport.current.height - height));
      pendingTargets.current.push({ top: Math.max(0, top - margin), bottom: top + height });
      requestAnimationFrame(scrollToFirstTarget);
    });
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      // A browser scrolls a region from the keyboard only when the region can take focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      // With a stale offset, a submit right after a scroll would leave its error off screen.
      scrollEventThrottle={1}
      onScroll={(event) => (viewport.current.top = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => (viewport.current.height = event.nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** A form provides its submit count here, so that a repeated submit reveals unchanged errors again. */
export const SubmitCountContext = createContext(0);

/** Returns a ref whose view is scrolled into the enclosing `ScrollArea` on mount. */
export function useScrollIntoView() {
  const viewRef = useRef<View>(null);
  const revealView = useContext(RevealContext);
  const submitCount = useContext(SubmitCountContext);
  useEffect(() => {
    if (viewRef.current) revealView?.(viewRef.current);
  }, [revealView, submitCount]);
  return viewRef;
}

/** Returns a ref whose view is scrolled into view while `isFocused`, once the keyboard has shrunk the area. */
export function useScrollAboveKeyboard(isFocused: boolean) {
  const viewRef = useRef<View>(null);
  const revealView = useContext(RevealContext);
  useEffect(() => {
    if (!isFocused) return;
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (viewRef.current) revealView?.(viewRef.current);
    });
    return () => subscription.remove();
  }, [revealView, isFocused]);
  return viewRef;
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
