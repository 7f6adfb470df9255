import { z } from 'zod';
import type { RoadRoute } from '@/domain/contracts/order';
import type { Coordinates } from '@/domain/geometry';
import { roundRoute } from '@/domain/route-estimate';
import { decodeShape, simplifyShape } from './route-shape';

/** Valhalla's default of 35 km would snap a point off its map to the map's edge and underprice the ride. */
const SEARCH_CUTOFF_METERS = 1000;

const routeResponseSchema = z.object({
  trip: z.object({
    summary: z.object({ length: z.number().nonnegative(), time: z.number().nonnegative() }),
    legs: z.tuple([z.object({ shape: z.string().min(1) })]),
  }),
});

/** Calls Valhalla's `/route` action. Rejects on a timeout, an error status or a malformed response. */
export async function requestValhallaRoute(
  options: { valhallaUrl: string; timeoutMs: number },
  from: Coordinates,
  to: Coordinates,
): Promise<RoadRoute> {
  const url = new URL(options.valhallaUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/route');
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    signal: AbortSignal.timeout(options.timeoutMs),
    body: JSON.stringify({
      locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: SEARCH_CUTOFF_METERS })),
      costing: 'taxi',
      units: 'kilometers',
      directions_type: 'none',
    }),
  });
  if (!response.ok) {
    throw new Error(`Valhalla returned HTTP ${response.status}: ${(await response.text()).slice(0, 200)}`);
  }

  const { summary, legs } = routeResponseSchema.parse(await response.json()).trip;
  return {
    ...roundRoute({ km: summary.length, minutes: summary.time / 60 }),
    routeSource: 'valhalla',
    routePath: simplifyShape(decodeShape(legs[0].shape)),
  };
}
