import type { Role, ServiceClass } from '@/domain/enums';
import { createQueryBuilder } from '@/server/db/connection';
import { createProfile } from '@/server/profiles/create-profile';
import { createSession } from '@/server/sessions/session-token';
import { createClient, type Client } from './client';
import type { Environment } from './environment';
import { openLiveView, type LiveView, type ViewDefinition } from './live-view';
import { DISPATCHER_VIEW, DRIVER_VIEW } from './views';

/** Few enough that concurrent rides often compete for one. */
const FLEET_DRIVER_COUNT = 16;

export type Passenger = Client & { paymentMethodId: string };
export type OnlineClient = Client & LiveView;
export type Simulation = Environment & Awaited<ReturnType<typeof createPopulation>>;

/** Creates the staff, and returns the factories with which scenarios add their own people. */
export async function createPopulation(environment: Environment) {
  const executor = { client: environment.pool, db: createQueryBuilder(environment.pool) };
  const { db } = executor;
  const liveViews: LiveView[] = [];
  let phoneCount = 0;
  const generatePhone = () => `+7904${1_000_000 + phoneCount++}`;

  async function createUser(role: Role): Promise<Client> {
    const phone = generatePhone();
    const { id, name } = await createProfile(executor, {
      role,
      name: `${role} ${phone}`,
      phone,
      createdAt: new Date(),
    });
    return createClient(environment, { id, name, token: await createSession(executor, id, new Date()) });
  }

  async function createPassenger(): Promise<Passenger> {
    const user = await createUser('passenger');
    const cash = await db
      .selectFrom('paymentMethods')
      .select('id')
      .where('profileId', '=', user.id)
      .executeTakeFirstOrThrow();
    return { ...user, paymentMethodId: cash.id };
  }

  /** Orders are Business, so filling and auto-assign never take a driver of the default class. */
  async function createDriver(serviceClass: ServiceClass = 'vip'): Promise<Client> {
    const user = await createUser('driver');
    const car = { class: serviceClass, car: 'Aurus Senat', plate: 'А123ВС777', childSeats: '{"1": 1}' };
    await db
      .insertInto('drivers')
      .values({ ...car, id: user.id, isOnShift: true })
      .execute();
    return user;
  }

  function createNanny() {
    return db
      .insertInto('nannies')
      .values({ name: 'Мария', phone: generatePhone() })
      .returning('id')
      .executeTakeFirstOrThrow();
  }

  function connectClient<User extends Client>(user: User, definition: ViewDefinition): User & LiveView {
    const view = openLiveView(environment, user, definition);
    liveViews.push(view);
    return { ...user, ...view };
  }

  const connectDispatcher = async () => connectClient(await createUser('dispatcher'), DISPATCHER_VIEW);
  const connectDriver = async () => connectClient(await createDriver('business'), DRIVER_VIEW);
  await db.updateTable('autoAssignSettings').set({ delaySeconds: 0 }).execute();

  return {
    dispatchers: await Promise.all([connectDispatcher(), connectDispatcher()]),
    drivers: await Promise.all(Array.from({ length: FLEET_DRIVER_COUNT }, connectDriver)),
    nannies: [await createNanny(), await createNanny()],
    liveViews,
    createPassenger,
    createDriver,
    createNanny,
    connectClient,
  };
}
