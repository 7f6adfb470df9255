import { generatePhone, type TestUser } from './users';

export function createNanny({ api }: TestUser, name = 'Вера Белова') {
  return api.request('POST /dispatch/nannies', { body: { name, phone: generatePhone() } });
}

export function assignNanny({ api }: TestUser, tripId: string, nanny: { id: string }) {
  return api.request('POST /dispatch/trips/:id/nanny', {
    params: { id: tripId },
    body: { nannyId: nanny.id },
  });
}

export function blockStaffMember(
  { api }: TestUser,
  group: 'drivers' | 'nannies' | 'dispatchers',
  { id }: { id: string },
) {
  return api.request(`PATCH /dispatch/${group}/:id`, { params: { id }, body: { isBlocked: true } });
}
