import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  NewRouteRequest,
  RouteActivation,
  RoutePause,
  RouteRequest,
} from '@/domain/contracts/regular-routes';
import type { RouteRequestState } from '@/domain/enums';
import type { Api } from '@/lib/api';
import { CURSOR_PAGING } from '@/lib/paging';
import { orderKeys, routeKeys } from '@/lib/query-keys';
import { useServices } from '@/lib/services';

export function useOwnRoutes() {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: routeKeys.own,
    queryFn: ({ pageParam: cursor }) => api.request('GET /route-requests', { query: { cursor } }),
    ...CURSOR_PAGING,
  });
}

export function useRegularRoute(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: routeKeys.detail(id),
    queryFn: () => api.request('GET /route-requests/:id', { params: { id } }),
  });
}

export function useRoutesByState(state: RouteRequestState) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...routeKeys.console, 'state', state],
    queryFn: ({ pageParam: cursor }) =>
      api.request('GET /dispatch/route-requests', { query: { state, cursor } }),
    ...CURSOR_PAGING,
  });
}

export function useRouteDriverCandidates(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...routeKeys.console, 'drivers', id],
    queryFn: () => api.request('GET /dispatch/route-requests/:id/drivers', { params: { id } }),
  });
}

export function useDriverWeek(id: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...routeKeys.console, 'week', id],
    queryFn: () => api.request('GET /dispatch/drivers/:id/week', { params: { id } }),
  });
}

function useRouteMutation<Input = void>(sendRequest: (api: Api, input: Input) => Promise<RouteRequest>) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess(route) {
      queryClient.setQueryData(routeKeys.detail(route.id), route);
      for (const queryKey of [routeKeys.own, routeKeys.console, orderKeys.all])
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useRequestRoute() {
  return useRouteMutation((api, { idempotencyKey, ...body }: NewRouteRequest & { idempotencyKey: string }) =>
    api.request('POST /route-requests', { headers: { 'idempotency-key': idempotencyKey }, body }),
  );
}

export function useSetRideSkipped(id: string, date: string) {
  return useRouteMutation((api, isSkipped: boolean) =>
    api.request('PUT /route-requests/:id/rides/:date', { params: { id, date }, body: { isSkipped } }),
  );
}

export function useSetRoutePause(id: string) {
  return useRouteMutation((api, pause: RoutePause | null) =>
    api.request('PUT /route-requests/:id/pause', { params: { id }, body: { pause } }),
  );
}

export function useChangeRoutePayment(id: string) {
  return useRouteMutation((api, paymentMethodId: string) =>
    api.request('PUT /route-requests/:id/payment', { params: { id }, body: { paymentMethodId } }),
  );
}

export function useEndRoute(id: string) {
  return useRouteMutation((api) => api.request('POST /route-requests/:id/end', { params: { id } }));
}

export function useActivateRoute(id: string) {
  return useRouteMutation((api, body: RouteActivation) =>
    api.request('POST /dispatch/route-requests/:id/activate', { params: { id }, body }),
  );
}

export function useDeclineRoute(id: string) {
  return useRouteMutation((api, body: { reason: string }) =>
    api.request('POST /dispatch/route-requests/:id/decline', { params: { id }, body }),
  );
}
