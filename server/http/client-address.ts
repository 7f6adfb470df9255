import type { IncomingMessage } from 'node:http';
import { isIP } from 'node:net';
import { expandIPv6 } from 'hono/utils/ipaddr';

const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;

/**
 * Returns the address that rate limits count against: an IPv4 address or an IPv6 /64 prefix.
 * Each proxy appends its peer to X-Forwarded-For, so only the last `trustedProxyCount` entries are reliable.
 */
export function getClientAddress(request: IncomingMessage, trustedProxyCount: number): string {
  const forwardedAddresses = String(request.headers['x-forwarded-for'] ?? '').split(',');
  const forwardedAddress = forwardedAddresses[forwardedAddresses.length - trustedProxyCount]?.trim() ?? '';
  const peerAddress = isIP(forwardedAddress) ? forwardedAddress : (request.socket.remoteAddress ?? '');
  const address = peerAddress.replace(IPV4_MAPPED_PREFIX, '');
  return address.includes(':') ? expandIPv6(address).split(':', 4).join(':') : address;
}
