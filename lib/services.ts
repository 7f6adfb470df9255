import { createContext, use } from 'react';
import type { Api } from './api';
import type { PushChannel } from './push-channel';
import type { Realtime } from './realtime';
import type { KeyValueStorage, TokenStore } from './storage';

/** Everything outside the app that it talks to. The entry point hands these in. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  api: Api;
  realtime: Realtime;
  /** Without a channel, notices appear in the app only. */
  push: PushChannel | null;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
