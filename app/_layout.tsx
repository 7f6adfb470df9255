import { Stack } from 'expo-router';
import { AppFrame } from '@/components/app/AppFrame';
import { useSession } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

export default function RootLayout() {
  const profile = useSession((session) => session.profile);
  const role = profile?.name ? profile.role : null;

  // A guarded URL falls back to the first available screen, so each role's home precedes the shared ones.
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={profile === null}>
          <Stack.Screen name="(sign-in)" />
        </Stack.Protected>
        <Stack.Protected guard={profile?.name === ''}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'passenger'}>
          <Stack.Screen name="(passenger)" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'driver'}>
          <Stack.Screen name="driver" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'dispatcher'}>
          <Stack.Screen name="dispatch" />
        </Stack.Protected>
        <Stack.Protected guard={role !== null}>
          <Stack.Screen name="chat/[tripId]" />
          <Stack.Screen name="notices" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
