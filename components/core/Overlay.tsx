import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, shadows, space } from '@/constants/theme';
import { FadeIn } from './FadeIn';
import { EnterKeyContext } from './Form';
import { ToastHost } from './ToastHost';

interface OverlayProps {
  label: string;
  placement: 'bottom' | 'center';
  maxWidth: number;
  fullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal panel behind sheets and dialogs.
 *
 * iOS presents one modal per view controller, so an overlay that opens above another must be rendered
 * inside it. The native transition is off because iOS drops a modal presented while another is closing.
 */
export function Overlay({ label, placement, maxWidth, fullHeight, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const isCentered = placement === 'center';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A responder instead of a button keeps the backdrop out of the focus order. */}
      <FadeIn
        distance={0}
        style={styles.backdrop}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.layer}>
        <View
          style={[
            styles.layer,
            isCentered ? styles.center : styles.bottom,
            { paddingTop: insets.top + space.xxl },
          ]}
        >
          <FadeIn
            distance={isCentered ? space.md : space.xxxl * 2}
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              isCentered ? styles.centeredPanel : [styles.bottomPanel, { paddingBottom: insets.bottom }],
              fullHeight && (isCentered ? styles.tallPanel : styles.fullPanel),
              { maxWidth },
            ]}
          >
            {/* Enter in an overlay's field must not submit the form underneath. */}
            <EnterKeyContext value={undefined}>{children}</EnterKeyContext>
          </FadeIn>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
  center: { alignItems: 'center', justifyContent: 'center', padding: layout.margin },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  centeredPanel: { borderRadius: radii.xl },
  bottomPanel: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl, borderBottomWidth: 0 },
  tallPanel: { height: 720 },
  fullPanel: { flex: 1 },
});
