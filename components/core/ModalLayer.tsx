import { useId, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { useToastStore } from '@/store/toast';
import { EnterKeyContext } from './Form';
import { ToastHost } from './ToastHost';

interface ModalLayerProps {
  label: string;
  /** Called on Escape and on Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A transparent full-window modal that is open while mounted.
 *
 * iOS presents one modal per view controller, so a layer that opens above another must be rendered
 * inside it. The native transition is off because iOS drops a modal presented while another is closing.
 */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  const layerId = useId();
  const isCovered = useToastStore(({ hostIds }) => hostIds.slice(0, -1).includes(layerId));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={label}
      // react-native-web leaves a covered modal in the accessibility tree, without its role.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      {/* Enter in a modal's field must not submit the form underneath. */}
      <EnterKeyContext value={undefined}>{children}</EnterKeyContext>
      <ToastHost hostId={layerId} />
    </Modal>
  );
}
