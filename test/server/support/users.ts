import type { DriverRequest } from '@/domain/contracts/fleet';
import type { Language, Role } from '@/domain/enums';
import { listPaymentMethods } from '@/server/payments/payment-methods';
import { createProfile } from '@/server/profiles/create-profile';
import { createSession } from '@/server/sessions/session-token';
import { createTestApi, type TestApi } from './api-client';
import type { TestServer } from './test-server';

export interface TestUser {
  id: string;
  name: string;
  phone: string;
  token: string;
  api: TestApi;
}

export interface TestPassenger extends TestUser {
  cashMethodId: string;
}

interface UserOptions {
  name?: string;
  phone?: string;
  language?: Language;
}

let phoneCount = 0;

export function generatePhone(): string {
  return `+7903${String(1_000_000 + phoneCount++)}`;
}

async function createUser(
  { context, url }: TestServer,
  role: Role,
  defaultName: string,
  options: UserOptions,
): Promise<TestUser> {
  const { name = defaultName, phone = generatePhone(), language } = options;
  const now = context.now();
  const { id } = await createProfile(context, {
    role,
    name,
    phone,
    language,
    consentAt: now,
    createdAt: now,
  });
  const token = await createSession(context, id, now);
  return { id, name, phone, token, api: createTestApi(url, token) };
}

export async function createPassenger(server: TestServer, options: UserOptions = {}): Promise<TestPassenger> {
  const user = await createUser(server, 'passenger', 'Анна Смирнова', options);
  const [cashMethod] = await listPaymentMethods(server.context, user.id);
  return { ...user, cashMethodId: cashMethod!.id };
}

export function createDispatcher(server: TestServer, options: UserOptions = {}): Promise<TestUser> {
  return createUser(server, 'dispatcher', 'Ольга Соколова', options);
}

/** By default a Business driver who is on shift and has no special equipment. */
export async function createDriver(
  server: TestServer,
  {
    name,
    phone,
    language,
    childSeats = {},
    ...driver
  }: UserOptions & Partial<DriverRequest> & { isOnShift?: boolean } = {},
): Promise<TestUser> {
  const user = await createUser(server, 'driver', 'Сергей Волков', { name, phone, language });
  await server.context.db
    .insertInto('drivers')
    .values({
      id: user.id,
      class: 'business',
      car: 'Mercedes-Benz E-Class',
      plate: 'А123ВС777',
      isOnShift: true,
      childSeats: JSON.stringify(childSeats),
      ...driver,
    })
    .execute();
  return user;
}
