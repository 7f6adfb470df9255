import { createServer } from 'node:http';
import { listenOnAddress } from '@/server/http/listener';
import { waitUntil } from './wait-until';

const VALHALLA_RESPONSE = { trip: { summary: { length: 12.3, time: 1500 }, legs: [{ shape: '??' }] } };

/** Serves an SMS gateway at `/sms` and a Valhalla router at `/route`. */
export async function startGatewayStub() {
  const messages: { phone: string | null; text: string | null }[] = [];
  const timedOutPaths = new Set<string>();
  let isStalled = false;

  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '', 'http://127.0.0.1');
    request.resume();
    if (isStalled) {
      response.on('close', () => timedOutPaths.add(pathname));
    } else if (pathname === '/sms') {
      messages.push({ phone: searchParams.get('to'), text: searchParams.get('text') });
      response.end();
    } else {
      response.end(JSON.stringify(VALHALLA_RESPONSE));
    }
  });
  const port = await listenOnAddress(server, { host: '127.0.0.1', port: 0 });

  return {
    url: `http://127.0.0.1:${port}`,
    messages,
    /** Answers nothing until a request to each service has timed out. */
    async stallRequests(): Promise<void> {
      timedOutPaths.clear();
      isStalled = true;
      await waitUntil('an SMS and a route request time out', () => timedOutPaths.size === 2);
      isStalled = false;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
