import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, shadows, space, tones } from '@/constants/theme';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { hideToast, registerToastHost, useToastStore, type Toast } from '@/store/toast';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_ICONS } from './tone-icons';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4500;
const FOOTER_CLEARANCE = 120;
const ROOT_HOST_ID = 'root';

/** Draws the toast from `showToast`. The root layout mounts one, and each modal mounts its own. */
export function ToastHost({ hostId = ROOT_HOST_ID }: { hostId?: string }) {
  const insets = useSafeAreaInsets();
  const isWide = useWindowDimensions().width >= layout.wideBreakpoint;
  const isKeyboardVisible = useIsKeyboardVisible();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  // Neither placement covers the header or the footer. On a phone, a pressable toast stays out of the thumb's way.
  const isAtTop = isKeyboardVisible || (!isWide && toast.onPress !== undefined);
  const placement = isAtTop
    ? { top: insets.top + layout.headerHeight }
    : { bottom: insets.bottom + FOOTER_CLEARANCE };
  return (
    <FadeIn
      key={toast.message}
      role="alert"
      distance={isAtTop ? -space.lg : space.lg}
      style={[styles.host, placement]}
    >
      {/* A press navigates, which from a modal would open the screen underneath it. */}
      <ToastCard {...toast} onPress={hostId === ROOT_HOST_ID ? toast.onPress : undefined} />
    </FadeIn>
  );
}

function ToastCard({ message, tone, onPress }: Toast) {
  const content = (
    <>
      <Icon name={TONE_ICONS[tone]} color={tones[tone].ink} />
      <Text style={styles.message}>{message}</Text>
    </>
  );
  if (!onPress) return <View style={[styles.toast, styles.passive]}>{content}</View>;

  function handlePress() {
    hideToast();
    onPress?.();
  }
  return (
    <Touchable onPress={handlePress} style={styles.toast}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: layout.margin,
    right: layout.margin,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.sheet,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: 440 },
});
