import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { listenOnAddress } from '@/server/http/listener';
import { createTestApi } from '@/test/server/support/api-client';
import { createTestDatabase } from '@/test/server/support/database';
import { createSmsInbox } from '@/test/server/support/sms-inbox';
import { TEST_SETTINGS, type TestServer } from '@/test/server/support/test-server';
import { expect, test as baseTest } from './fixtures';

export const DISPATCHER_PHONE = '+79160000001';

/** Replaces `server` with `npm start` on an empty database. It has only `url`, `sms` and `api`. */
export const test = baseTest.extend({
  async server({}, provide) {
    const database = await createTestDatabase({ isMigrated: false });
    const sms = createSmsInbox();
    const gateway = createServer(async (request, response) => {
      const query = new URLSearchParams(request.url!.split('?')[1]);
      await sms.send(query.get('to')!, query.get('text')!);
      response.end();
    });
    const gatewayPort = await listenOnAddress(gateway, { host: '127.0.0.1', port: 0 });
    const env = {
      ...process.env,
      ...TEST_SETTINGS,
      LOG_LEVEL: 'info',
      DATABASE_URL: database.url,
      SMS_GATEWAY_URL: `http://127.0.0.1:${gatewayPort}/?to={to}&text={text}`,
    };

    const child = spawn('npm', ['start'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    const exit = once(child, 'close');
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    try {
      await promisify(execFile)('npm', ['run', 'dispatcher:add', '--', DISPATCHER_PHONE, 'Ольга'], { env });
      await expect.poll(() => output, { timeout: 60_000 }).toContain('Server listening');
      const url = `http://127.0.0.1:${/"port":(\d+)/.exec(output)![1]}`;
      await provide({ url, sms, api: createTestApi(url) } as TestServer);
    } finally {
      child.kill();
      await exit;
      gateway.close();
      await database.drop();
    }
  },
});
