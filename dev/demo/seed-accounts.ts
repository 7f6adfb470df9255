import { openDevSession, type DevSession } from '@/dev/server/dev-sessions';
import type { Contact } from '@/domain/contracts/primitives';
import type { Role } from '@/domain/enums';
import { createProfile } from '@/server/profiles/create-profile';
import type { RunningServer } from '@/server/server';
import { COLLEAGUE, NANNIES, SIMULATED_DRIVERS, TEST_DRIVER, TEST_LOGINS } from './people';
import { HOME, OFFICE, SCHOOL } from './rides';

export type DemoAccounts = Record<'passenger' | 'colleague' | 'dispatcher', DevSession>;

/** Creates the profile unless it exists, and signs it in. */
export async function openDemoAccount(
  server: RunningServer,
  role: Role,
  contact: Contact,
): Promise<DevSession> {
  const now = server.context.now();
  await createProfile(server.context, { role, ...contact, consentAt: now, createdAt: now });
  return openDevSession(server, contact.phone);
}

export async function seedAccounts(server: RunningServer): Promise<DemoAccounts> {
  const dispatcher = await openDemoAccount(server, 'dispatcher', TEST_LOGINS.dispatcher);
  const passenger = await openDemoAccount(server, 'passenger', TEST_LOGINS.passenger);
  const colleague = await openDemoAccount(server, 'passenger', COLLEAGUE);

  for (const body of [TEST_DRIVER, ...SIMULATED_DRIVERS])
    await dispatcher.api.request('POST /dispatch/drivers', { body });
  for (const body of NANNIES) await dispatcher.api.request('POST /dispatch/nannies', { body });

  const company = await dispatcher.api.request('POST /dispatch/companies', {
    body: { name: 'ООО «Меридиан»', monthlyLimit: 300_000 },
  });
  for (const { api } of [passenger, colleague]) {
    await api.request('POST /payment-methods', { body: { kind: 'corporate', companyCode: company.code } });
  }
  await passenger.api.request('POST /payment-methods', { body: { kind: 'card', cardLast4: '4417' } });
  for (const [label, place] of Object.entries({ Дом: HOME, Работа: OFFICE, Кружок: SCHOOL })) {
    await passenger.api.request('POST /places', { body: { ...place, label } });
  }
  return { dispatcher, passenger, colleague };
}
