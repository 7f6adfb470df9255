import { useEffect } from 'react';
import { showNoticeToast } from '@/components/notices/notice-display';
import { useUpdateProfile } from '@/hooks/session';
import { useServices } from '@/lib/services';
import { useIsOnline } from '@/store/connectivity';
import { useSession } from '@/store/session';

/** Saves the device's push token on the profile, and shows pushes that arrive while the app is open. */
export function usePushChannel(): void {
  const { push } = useServices();
  const isSignedIn = useSession((session) => session.token !== null);
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();

  useEffect(() => {
    if (!push || !isSignedIn || !isOnline) return;
    push.register().then(
      (pushToken) => {
        const { profile } = useSession.getState();
        if (profile && pushToken && pushToken !== profile.pushToken) updateProfile({ pushToken });
      },
      // A failed registration is like a refused permission: notices still show in the app.
      () => undefined,
    );
  }, [push, isSignedIn, isOnline, updateProfile]);

  useEffect(() => (isSignedIn ? push?.onReceive(showNoticeToast) : undefined), [push, isSignedIn]);
}
