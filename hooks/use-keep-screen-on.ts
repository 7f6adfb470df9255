import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const KEEP_AWAKE_TAG = 'active-trip';

export function useKeepScreenOn(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    // A browser refuses the wake lock in a hidden tab or on low battery. The screen then dims as usual.
    const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).then(
      () => true,
      () => false,
    );
    return () =>
      void activation.then((isActive) => (isActive ? deactivateKeepAwake(KEEP_AWAKE_TAG) : undefined));
  }, [isEnabled]);
}
