import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, shadows, space } from '@/constants/theme';
import { FadeIn } from './FadeIn';
import { KeyboardAvoidingView } from './keyboard-avoidance';
import { ModalLayer } from './ModalLayer';

interface OverlayProps {
  label: string;
  placement: 'bottom' | 'center';
  maxWidth: number;
  fullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop and panel of a sheet or a dialog. */
export function Overlay({ label, placement, maxWidth, fullHeight, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const isCentered = placement === 'center';
  return (
    <ModalLayer label={label} onClose={onClose}>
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
            {children}
          </FadeIn>
        </View>
      </KeyboardAvoidingView>
    </ModalLayer>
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
