import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

const MAX_PORT_ATTEMPTS = 20;

export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanAddress;
}

/** Returns the first port from `preferredPort` upward that can be bound on `host`. */
export async function findFreePort(host: string, preferredPort: number): Promise<number> {
  for (let port = preferredPort; port < preferredPort + MAX_PORT_ATTEMPTS; port++) {
    const server = createServer().listen(port, host);
    const isFree = await once(server, 'listening').then(
      () => true,
      () => false,
    );
    await new Promise((resolve) => server.close(resolve));
    if (isFree) return port;
  }
  throw new Error(`No free port among the ${MAX_PORT_ATTEMPTS} from ${preferredPort}`);
}
