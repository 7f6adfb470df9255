import type { Endpoint } from '@/domain/contracts/endpoint';
import { endpoints, type EndpointKey } from '@/domain/contracts/endpoints';

export interface Route {
  key: EndpointKey;
  method: string;
  path: string;
  endpoint: Endpoint;
}

const countParams = (route: Route) => route.path.split(':').length;

/** Literal paths come first, so that `/places/search` is not matched as `/places/:id`. */
export const routes: Route[] = Object.entries(endpoints)
  .map(([key, endpoint]) => {
    const [method = '', path] = key.split(' ');
    return { key: key as EndpointKey, method, path: `/api${path}`, endpoint };
  })
  .sort((left, right) => countParams(left) - countParams(right));
