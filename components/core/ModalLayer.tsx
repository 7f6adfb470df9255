import { useId, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { useToastStore } from '@/store/toast';
import { EnterKeyContext } from './Form';
import { RevealContext } from './ScrollArea';
import { ToastHost } from './ToastHost';
import { WindowOverlay } from './WindowOverlay';

interface ModalLayerProps {
  label: string;
  /** Called on Escape, on Android's back button and on VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A transparent full-window modal that is open while mounted. Render one that holds a list outside any scroll. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  const layerId = useId();
  const isCovered = useToastStore(({ hostIds }) => hostIds.slice(0, -1).includes(layerId));
  const content = (
    <>
      {/* A modal's field must neither submit nor scroll the form underneath. */}
      <EnterKeyContext value={undefined}>
        <RevealContext value={null}>{children}</RevealContext>
      </EnterKeyContext>
      <ToastHost hostId={layerId} />
    </>
  );

  if (Platform.OS === 'ios') return <WindowOverlay onClose={onClose}>{content}</WindowOverlay>;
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
      {content}
    </Modal>
  );
}
