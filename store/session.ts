import type { Profile } from '@/domain/contracts/profile';
import { createDeviceStore } from './persisted-store';

interface SessionState {
  /** Null when signed out. */
  profile: Profile | null;
  /** Held in memory only; the token store keeps it across restarts. */
  token: string | null;
  /** The account whose session the server ended. Its draft and queues wait for it to sign in again. */
  expiredProfileId: string | null;
  setProfile(profile: Profile): void;
}

export const useSession = createDeviceStore<SessionState>(
  'session',
  (set, get) => ({
    profile: null,
    token: null,
    expiredProfileId: null,
    setProfile(profile) {
      // A response that arrives after sign-out must not restore the session.
      if (get().profile?.id === profile.id) set({ profile });
    },
  }),
  ({ profile, expiredProfileId }) => ({ profile, expiredProfileId }),
);

/** Returns to sign-in and keeps the account's local data. */
export function expireSession(): void {
  const { profile } = useSession.getState();
  if (profile) useSession.setState({ profile: null, token: null, expiredProfileId: profile.id });
}

const HOME_PATHS = { passenger: '/', driver: '/driver', dispatcher: '/dispatch' } as const;

/** The first screen that the current user may open. */
export function useHomePath() {
  return useSession(({ profile }) => {
    if (!profile) return '/sign-in';
    return profile.name ? HOME_PATHS[profile.role] : '/welcome';
  });
}
