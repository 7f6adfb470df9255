import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { DriverRequest, FleetDriver, StaffRequest } from '@/domain/contracts/fleet';
import { FLEET_DRIVERS_KEY } from '@/lib/query-keys';
import { useServices } from '@/lib/services';

export type StaffGroup = 'nannies' | 'dispatchers';
export type RosterDriver = Omit<FleetDriver, 'position'>;

/** Positions are patched in once a second, so pass `select` unless the caller draws them. */
export function useDrivers<Selection = FleetDriver[]>(select?: (drivers: FleetDriver[]) => Selection) {
  const { api } = useServices();
  return useQuery({
    queryKey: FLEET_DRIVERS_KEY,
    queryFn: () => api.request('GET /dispatch/drivers'),
    select,
  });
}

function clearPositions(drivers: FleetDriver[]): RosterDriver[] {
  return drivers.map((driver) => ({ ...driver, position: null }));
}

export function useDriverRoster() {
  return useDrivers(clearPositions);
}

export function useStaff(group: StaffGroup) {
  const { api } = useServices();
  return useQuery({ queryKey: ['dispatch', group], queryFn: () => api.request(`GET /dispatch/${group}`) });
}

/** A fleet change can return trips to the queue, so every console query is refreshed. */
function useFleetMutation<Variables>(mutationFn: (variables: Variables) => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['dispatch'] }),
  });
}

/** Adds a driver if `id` is undefined. */
export function useSaveDriver(id: string | undefined) {
  const { api } = useServices();
  return useFleetMutation((body: DriverRequest) =>
    id
      ? api.request('PATCH /dispatch/drivers/:id', { params: { id }, body })
      : api.request('POST /dispatch/drivers', { body }),
  );
}

/** Adds a member if `id` is undefined. */
export function useSaveStaffMember(group: StaffGroup, id: string | undefined) {
  const { api } = useServices();
  return useFleetMutation((body: StaffRequest) =>
    id
      ? api.request(`PATCH /dispatch/${group}/:id`, { params: { id }, body })
      : api.request(`POST /dispatch/${group}`, { body }),
  );
}

export function useSetBlocked(group: StaffGroup | 'drivers', id: string) {
  const { api } = useServices();
  return useFleetMutation((isBlocked: boolean) =>
    api.request(`PATCH /dispatch/${group}/:id`, { params: { id }, body: { isBlocked } }),
  );
}
