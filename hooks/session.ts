import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { ApiInput, ApiResponse } from '@/lib/api';
import { clearAccountQueries } from '@/lib/query-cache';
import { PROFILE_KEY } from '@/lib/query-keys';
import { deleteSharedFiles } from '@/lib/save-file';
import { useServices } from '@/lib/services';
import { recordCodeRequest, useCodeRequest } from '@/store/code-request';
import { useIsOnline } from '@/store/connectivity';
import { clearAccountStores } from '@/store/persisted-store';
import { useSession } from '@/store/session';
import { useSettings } from '@/store/settings';

/** Removes the session, the cache, the queues and the draft from this device. */
export function useClearAccount() {
  const { storage, tokenStore } = useServices();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    useSession.setState({ profile: null, token: null, expiredProfileId: null });
    clearAccountQueries(queryClient);
    await Promise.all([clearAccountStores(storage), tokenStore.deleteToken(), deleteSharedFiles()]);
  }, [queryClient, storage, tokenStore]);
}

export function useSignOut() {
  const { api } = useServices();
  const clearAccount = useClearAccount();
  return useCallback(async () => {
    // Signing out must work offline. The request reads the token before it is deleted.
    api.request('DELETE /sessions/current').catch(() => undefined);
    await clearAccount();
  }, [api, clearAccount]);
}

export function useStartSession() {
  const { tokenStore } = useServices();
  const queryClient = useQueryClient();
  const clearAccount = useClearAccount();
  return async ({ token, profile }: ApiResponse<'POST /sessions'>) => {
    if (useSession.getState().expiredProfileId !== profile.id) await clearAccount();
    await tokenStore.writeToken(token);
    await queryClient.invalidateQueries({ refetchType: 'none' });
    queryClient.setQueryData(PROFILE_KEY, profile);
    useSession.setState({ profile, token, expiredProfileId: null });
    useCodeRequest.setState({ codeRequest: null });
  };
}

export function useRequestCode() {
  const { api } = useServices();
  const language = useSettings((settings) => settings.language);
  return useMutation({
    mutationFn: (phone: string) => api.request('POST /sessions/code', { body: { phone, language } }),
    onSuccess: ({ resendAfterSeconds }, phone) => recordCodeRequest(phone, resendAfterSeconds),
  });
}

export function useSignIn() {
  const { api } = useServices();
  const language = useSettings((settings) => settings.language);
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (credentials: { phone: string; code: string; consent: true }) =>
      startSession(await api.request('POST /sessions', { body: { ...credentials, language } })),
  });
}

export function useUpdateProfile() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ApiInput<'PATCH /me'>['body']) => api.request('PATCH /me', { body }),
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY, exact: true });
      queryClient.setQueryData(PROFILE_KEY, profile);
      useSession.getState().setProfile(profile);
    },
  });
}

/** Keeps the stored profile current, and tells the server which language to use for SMS and notices. */
export function useProfileSync(): void {
  const { api } = useServices();
  const hasToken = useSession((session) => session.token !== null);
  const language = useSettings((settings) => settings.language);
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();
  const { data: profile } = useQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => api.request('GET /me'),
    enabled: hasToken,
  });

  useEffect(() => {
    if (profile) useSession.getState().setProfile(profile);
  }, [profile]);

  // Runs on a local change only, so that two devices in different languages do not keep overwriting each other.
  useEffect(() => {
    if (hasToken && isOnline && useSession.getState().profile?.language !== language)
      updateProfile({ language });
  }, [hasToken, isOnline, language, updateProfile]);
}
