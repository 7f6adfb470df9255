import { jest } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '@/components/app/AppProviders';
import { createInProcessRealtime } from '@/dev/in-process-realtime';
import type { Profile } from '@/domain/contracts/profile';
import { SERVICE_CLASSES, type Language, type Role } from '@/domain/enums';
import type { Services } from '@/lib/services';
import { createStorageTokenStore } from '@/lib/storage';
import { useConnectivity } from '@/store/connectivity';
import { createServerClients } from '@/store/server-clients';
import { hideToast } from '@/store/toast';
import { createFakeApi, type FakeApi, type FakeRoutes } from '@/test/fakes/api';
import { buildDriver, buildProfile, CASH_METHOD, EMPTY_PAGE, TARIFF } from '@/test/fakes/fixtures';
import { buildStoredEntries, createMemoryStorage } from '@/test/fakes/storage';

/** A new account with no data. */
const DEFAULT_ROUTES: FakeRoutes = {
  'GET /health': { ok: true },
  'GET /config': { supportPhone: '+74950000000', operatorName: 'Kareta', mapStyleUrl: null },
  'DELETE /sessions/current': { ok: true },
  'GET /orders': EMPTY_PAGE,
  'GET /places': [],
  'GET /me/recent-places': [],
  'GET /me/drivers': [],
  'GET /payment-methods': [CASH_METHOD],
  'GET /tariffs': SERVICE_CLASSES.map((serviceClass) => ({ ...TARIFF, class: serviceClass })),
  'GET /driver/me': buildDriver(),
  'GET /driver/trips': [],
  'GET /messages/unread': {},
  'GET /notices/unread': { count: 0 },
};

interface RenderAppOptions {
  /** Null renders the app signed out. */
  role?: Role | null;
  profile?: Partial<Profile>;
  language?: Language;
  routes?: FakeRoutes;
  /** A fake that is set to delay, fail or refuse before the first render. Replaces `routes`. */
  api?: FakeApi;
  services?: Partial<Services>;
  storedEntries?: Record<string, string>;
}

/** Moves Jest's fake clock, which `renderRouter` installs, and renders the result. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app at `path`, with the real layouts, stores and HTTP client. */
export async function renderApp(path: string, options: RenderAppOptions = {}) {
  const { role = 'passenger', language = 'en', api = createFakeApi(options.routes) } = options;
  const profile = buildProfile({ role: role ?? 'passenger', language, ...options.profile });
  api.setDefaultRoutes({
    ...DEFAULT_ROUTES,
    'GET /me': profile,
    'PATCH /me': ({ body }) => ({ ...profile, ...body }),
  });
  globalThis.fetch = api.fetch;
  useConnectivity.setState(useConnectivity.getInitialState());
  hideToast();

  const storage = createMemoryStorage(
    options.storedEntries ?? buildStoredEntries(language, role && { token: 'test-token', profile }),
  );
  const realtime = createInProcessRealtime();
  const services: Services = {
    ...createServerClients('https://kareta.example'),
    realtime,
    push: null,
    storage,
    tokenStore: createStorageTokenStore(storage),
    ...options.services,
  };

  const { getPathname } = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitFor(() => screen.getByTestId('app-frame'), { timeout: 10_000 });
  await advanceTime(0);

  return {
    api,
    realtime,
    storage,
    services,
    getPathname,
    /** Simulates a relaunch: only what the app has written to storage survives. */
    async restart(restartPath = path) {
      // The query cache is written once a second.
      await advanceTime(1000);
      screen.unmount();
      return renderApp(restartPath, { ...options, api, storedEntries: storage.entries });
    },
  };
}
