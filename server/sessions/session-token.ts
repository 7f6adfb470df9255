import { hash, randomBytes } from 'node:crypto';
import type { Executor } from '@/server/db/connection';

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Comparing hashes keeps the comparison time independent of `secret`. */
export function matchesSecret(candidate: string, secret: string): boolean {
  return hashToken(candidate) === hashToken(secret);
}

export function parseBearerToken(authorizationHeader: string | undefined): string | undefined {
  return authorizationHeader?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Stores a new session and returns its token, which exists nowhere else. */
export async function createSession({ db }: Executor, profileId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), profileId, createdAt: now, renewedAt: now })
    .execute();
  return token;
}
