import { router, useLocalSearchParams } from 'expo-router';
import { Keyboard } from 'react-native';
import { useHardwareBack } from '@/components/core/use-hardware-back';

function selectOrder(orderId: string | undefined): void {
  Keyboard.dismiss();
  router.setParams({ order: orderId });
}

/** The selection lives in the URL, so it survives a reload and a notice can link to it. */
export function useOrderSelection() {
  const { order: orderId } = useLocalSearchParams<{ order?: string }>();
  useHardwareBack(orderId ? () => selectOrder(undefined) : undefined);
  return { orderId, selectOrder };
}
