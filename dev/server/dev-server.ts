import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';
import { TEST_LOGINS } from '@/dev/demo/people';
import { openDemoAccount } from '@/dev/demo/seed-accounts';
import type { DevState, SentSms } from '@/dev/dev-api';
import { createSimulatedFleet } from '@/dev/fleet/simulated-fleet';
import { ROLES } from '@/domain/enums';
import type { Config } from '@/server/config';
import type { PushGateway } from '@/server/gateways/push-gateway';
import { getProfile } from '@/server/profiles/profiles';
import { startServer, type RunningServer } from '@/server/server';
import { openDevSession } from './dev-sessions';
import { createSmsOutbox } from './sms-outbox';

const fleetRequestSchema = z.object({ isFleetSimulated: z.boolean() });

const consolePushGateway: PushGateway = {
  sendNotice: async (_pushToken, { title, body }) => console.log(`Push: ${title}. ${body}`),
};

/** The real server with SMS and push stand-ins, the routes of the dev panel and the simulated fleet. */
export async function startDevServer(
  config: Config,
  onSms?: (message: SentSms) => void,
): Promise<RunningServer> {
  const sms = createSmsOutbox(onSms);
  const fleet = createSimulatedFleet();
  const getState = (): DevState => ({
    messages: sms.listMessages(),
    logins: ROLES.map((role) => ({ role, ...TEST_LOGINS[role] })),
    isFleetSimulated: fleet.isRunning(),
  });

  const extraRoutes = new Hono().basePath('/dev').use(cors({ origin: config.corsOrigins }));
  extraRoutes.get('/state', (http) => http.json(getState()));
  extraRoutes.put('/fleet', async (http) => {
    const { isFleetSimulated } = fleetRequestSchema.parse(await http.req.json());
    await fleet.setRunning(await pendingServer, isFleetSimulated);
    return http.json(getState());
  });
  for (const role of ROLES) {
    extraRoutes.post(`/sessions/${role}`, async (http) => {
      const server = await pendingServer;
      // The test passenger comes back after trying account deletion.
      const { token, profileId } = await (role === 'passenger'
        ? openDemoAccount(server, role, TEST_LOGINS[role])
        : openDevSession(server, TEST_LOGINS[role].phone));
      return http.json({ token, profile: await getProfile(server.context, profileId) });
    });
  }

  const pendingServer = startServer({ config, sms, push: consolePushGateway, extraRoutes });
  const server = await pendingServer;
  await fleet.setRunning(server, true);
  return {
    ...server,
    async stop() {
      await fleet.setRunning(server, false).finally(server.stop);
    },
  };
}
