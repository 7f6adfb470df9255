import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { Profile } from '@/domain/contracts/profile';
import { defineTopic } from '@/server/cluster/bus';
import type { ServerContext } from '@/server/context';
import { hashToken } from './session-token';

export const SESSION_IDLE_TIMEOUT_MS = 180 * millisecondsInDay;
const RENEWAL_INTERVAL_MS = millisecondsInDay;
const MAX_CACHED_SESSIONS = 30_000;

/** Carries a profile id. Database triggers publish it when a session is deleted or its profile changes. */
export const SESSIONS_CHANGED_TOPIC = defineTopic<string>('sessions-changed');

export type SessionUser = Pick<Profile, 'id' | 'role' | 'name' | 'phone' | 'language'>;

export interface SessionStore {
  /** Returns null if the token is unknown, expired or revoked, or its profile is blocked. */
  authenticate(token: string): Promise<SessionUser | null>;
  /** Call after committing a change to a profile or its sessions. Triggers inform the other servers. */
  invalidateProfile(profileId: string): void;
}

interface Session {
  user: SessionUser;
  renewedAtMs: number;
}

type Dependencies = Pick<ServerContext, 'client' | 'bus' | 'now'>;

/** Loads a valid session, and restarts its idle timeout at most once per renewal interval. */
async function loadSession({ client, now }: Dependencies, tokenHash: string): Promise<Session | null> {
  const nowMs = now().getTime();
  const { rows } = await client.query<SessionUser & { renewedAt: string }>({
    name: 'load-session',
    text: `SELECT p.id, p.role, p.name, p.phone, p.language, s.renewed_at AS "renewedAt"
           FROM sessions s JOIN profiles p ON p.id = s.profile_id
           WHERE s.token_hash = $1 AND s.renewed_at > $2 AND NOT p.is_blocked`,
    values: [tokenHash, new Date(nowMs - SESSION_IDLE_TIMEOUT_MS)],
  });
  if (!rows[0]) return null;
  const { renewedAt, ...user } = rows[0];
  const renewedAtMs = Date.parse(renewedAt);
  if (nowMs - renewedAtMs < RENEWAL_INTERVAL_MS) return { user, renewedAtMs };
  await client.query('UPDATE sessions SET renewed_at = $2 WHERE token_hash = $1', [tokenHash, now()]);
  return { user, renewedAtMs: nowMs };
}

export function createSessionStore(dependencies: Dependencies): SessionStore {
  const { bus, now } = dependencies;
  const tokenHashesByProfile = new Map<string, Set<string>>();
  const cache = new LRUCache<string, Session>({
    max: MAX_CACHED_SESSIONS,
    dispose({ user }, tokenHash) {
      const tokenHashes = tokenHashesByProfile.get(user.id);
      tokenHashes?.delete(tokenHash);
      if (tokenHashes?.size === 0) tokenHashesByProfile.delete(user.id);
    },
  });
  let invalidationCount = 0;

  function cacheSession(tokenHash: string, session: Session): void {
    cache.set(tokenHash, session);
    const tokenHashes = tokenHashesByProfile.get(session.user.id) ?? new Set<string>();
    tokenHashesByProfile.set(session.user.id, tokenHashes.add(tokenHash));
  }

  function invalidateProfile(profileId: string): void {
    invalidationCount++;
    for (const tokenHash of tokenHashesByProfile.get(profileId) ?? []) cache.delete(tokenHash);
  }

  async function authenticate(token: string): Promise<SessionUser | null> {
    const tokenHash = hashToken(token);
    const cached = cache.get(tokenHash);
    if (cached && now().getTime() - cached.renewedAtMs < RENEWAL_INTERVAL_MS) return cached.user;

    const countBeforeLoad = invalidationCount;
    const session = await loadSession(dependencies, tokenHash);
    // A row read before a concurrent revocation must not be cached after its invalidation.
    if (session && bus.isConnected() && countBeforeLoad === invalidationCount)
      cacheSession(tokenHash, session);
    return session?.user ?? null;
  }

  bus.subscribe(SESSIONS_CHANGED_TOPIC, invalidateProfile);
  bus.onConnectionChange(() => {
    invalidationCount++;
    cache.clear();
  });
  return { authenticate, invalidateProfile };
}
