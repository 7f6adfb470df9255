import type { EndpointKey } from '@/domain/contracts/endpoints';
import type { Api } from '@/lib/api';
import { ApiError } from '@/lib/api-error';
import { createHttpApi } from '@/lib/http-api';

type UncheckedInput = { params?: object; query?: object; headers?: object; body?: unknown };

export interface TestApi extends Api {
  /** Returns the error of a request that must fail. `input` may break the contract. */
  requestError(key: EndpointKey, input?: UncheckedInput): Promise<ApiError>;
}

/** The app's own HTTP client. */
export function createTestApi(serverUrl: string, token: string | null = null): TestApi {
  const api = createHttpApi({ serverUrl, getToken: () => token });
  return {
    ...api,
    async requestError(key, input = {}) {
      try {
        await api.download(key, input as never);
      } catch (error) {
        if (error instanceof ApiError) return error;
        throw error;
      }
      throw new Error(`Expected ${key} to fail, but it succeeded`);
    },
  };
}
