import { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { RoadRoute } from '@/domain/contracts/order';
import type { Coordinates } from '@/domain/geometry';
import { estimateRoute } from '@/domain/route-estimate';
import { requestValhallaRoute } from './valhalla';

export interface RoadRouter {
  /** Never rejects: the built-in estimate is the fallback for every routing failure. */
  findRoute(from: Coordinates, to: Coordinates): Promise<RoadRoute>;
}

interface RoadRouterOptions {
  valhallaUrl?: string;
  logger: Pick<Logger, 'warn'>;
  timeoutMs?: number;
}

const MAX_CACHED_ROUTES = 5000;
const ROUTE_TTL_MS = 15 * 60_000;
const FALLBACK_TTL_MS = 3 * 60_000;

function getEstimatedRoute(from: Coordinates, to: Coordinates): RoadRoute {
  return { routeSource: 'estimate', routePath: null, ...estimateRoute(from, to) };
}

export function createRoadRouter({ valhallaUrl, logger, timeoutMs = 2000 }: RoadRouterOptions): RoadRouter {
  if (!valhallaUrl) return { findRoute: async (from, to) => getEstimatedRoute(from, to) };

  // Fallbacks are cached too, so an order matches its quote when Valhalla fails or recovers between them.
  const cache = new LRUCache<string, RoadRoute, { from: Coordinates; to: Coordinates }>({
    max: MAX_CACHED_ROUTES,
    ttl: ROUTE_TTL_MS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleRoute, { context: { from, to }, options }) {
      try {
        return await requestValhallaRoute({ valhallaUrl, timeoutMs }, from, to);
      } catch (error) {
        logger.warn({ err: error }, 'Valhalla route failed; using the built-in estimate');
        options.ttl = FALLBACK_TTL_MS;
        return getEstimatedRoute(from, to);
      }
    },
  });

  return {
    findRoute: (from, to) =>
      cache.forceFetch([from.lat, from.lng, to.lat, to.lng].join(), { context: { from, to } }),
  };
}
