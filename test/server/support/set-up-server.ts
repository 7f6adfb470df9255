import { afterAll, afterEach, beforeAll } from 'vitest';
import { TEST_START_TIME } from './clock';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** One server and database for the enclosing file or suite. The result is filled in before the first test. */
export function setUpServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(
    async () => void Object.assign(server, await startTestServer({ startTime: TEST_START_TIME, ...options })),
  );
  afterEach(() => {
    server.clock.reset();
    server.sms.isFailing = false;
  });
  afterAll(() => server.stop?.());
  return server;
}
