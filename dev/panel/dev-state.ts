import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Role } from '@/domain/enums';
import { useStartSession } from '@/hooks/session';
import type { ApiResponse } from '@/lib/api';
import { useServices } from '@/lib/services';
import type { DevState } from '../dev-api';

const DEV_STATE_KEY = ['dev'];
const POLL_INTERVAL_MS = 1500;

function useDevRequest() {
  const { serverUrl } = useServices();
  return async <Result>(method: string, path: string, body?: object): Promise<Result> => {
    const response = await fetch(`${serverUrl}/dev${path}`, {
      method,
      ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
    });
    if (!response.ok) throw new Error(`${method} /dev${path} answered with status ${response.status}`);
    return response.json();
  };
}

export function useDevState(isPolling: boolean) {
  const sendRequest = useDevRequest();
  return useQuery({
    queryKey: DEV_STATE_KEY,
    queryFn: () => sendRequest<DevState>('GET', '/state'),
    enabled: isPolling,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useSetFleetSimulated() {
  const sendRequest = useDevRequest();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isFleetSimulated: boolean) => sendRequest<DevState>('PUT', '/fleet', { isFleetSimulated }),
    onSuccess: (state) => queryClient.setQueryData(DEV_STATE_KEY, state),
  });
}

export function useTestLogin() {
  const sendRequest = useDevRequest();
  const startSession = useStartSession();
  return async (role: Role) =>
    startSession(await sendRequest<ApiResponse<'POST /sessions'>>('POST', `/sessions/${role}`));
}
