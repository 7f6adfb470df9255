import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

function selectOrder(orderId: string | undefined): void {
  Keyboard.dismiss();
  router.setParams({ order: orderId });
}

/** The selection lives in the URL, so it survives a reload and a notice can link to it. */
export function useOrderSelection() {
  const { order: orderId } = useLocalSearchParams<{ order?: string }>();

  useFocusEffect(
    useCallback(() => {
      if (!orderId || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        selectOrder(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [orderId]),
  );

  return { orderId, selectOrder };
}
