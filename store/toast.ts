import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

export interface Toast {
  message: string;
  tone: 'success' | 'info' | 'danger';
  onPress?: () => void;
}

interface ToastState {
  toast: Toast | null;
  /** Mounted hosts in mount order. A modal covers the root host, so only the last one draws. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

export function showToast(message: string, tone: Toast['tone'] = 'success', onPress?: () => void): void {
  if (tone === 'success') playSuccessHaptic();
  if (tone === 'danger') playErrorHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  useToastStore.setState({ toast: { message, tone, onPress } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () => useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
