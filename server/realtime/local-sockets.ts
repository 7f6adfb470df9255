import type { DefaultEventsMap, Socket } from 'socket.io';
import type { ServerEventName, ServerEvents } from '@/domain/contracts/socket-events';
import type { SessionUser } from '@/server/sessions/session-store';
import type { Audience } from './topics';

export type UserSocket = Socket<
  DefaultEventsMap,
  DefaultEventsMap,
  DefaultEventsMap,
  { user: SessionUser; token: string }
>;

/** This server's sockets by profile. Unlike a room broadcast, it encodes nothing for an absent profile. */
export class LocalSockets {
  private readonly socketsByProfile = new Map<string, readonly UserSocket[]>();
  private readonly dispatcherIds = new Set<string>();

  add(socket: UserSocket): void {
    const { id, role } = socket.data.user;
    this.socketsByProfile.set(id, [...this.listByProfile(id), socket]);
    if (role === 'dispatcher') this.dispatcherIds.add(id);
  }

  remove(socket: UserSocket): void {
    const { id } = socket.data.user;
    const remainingSockets = this.listByProfile(id).filter((other) => other !== socket);
    if (remainingSockets.length > 0) {
      this.socketsByProfile.set(id, remainingSockets);
    } else {
      this.socketsByProfile.delete(id);
      this.dispatcherIds.delete(id);
    }
  }

  listByProfile(profileId: string): readonly UserSocket[] {
    return this.socketsByProfile.get(profileId) ?? [];
  }

  listAll(): UserSocket[] {
    return [...this.socketsByProfile.values()].flat();
  }

  emitToProfile<Name extends ServerEventName>(
    profileId: string,
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    for (const socket of this.listByProfile(profileId)) socket.emit<string>(name, payload);
  }

  emitToAudience<Name extends ServerEventName>(
    audience: Audience,
    name: Name,
    payload: ServerEvents[Name],
  ): void {
    const { profileIds = [], dispatchers } = audience;
    const recipientIds = new Set([...profileIds, ...(dispatchers ? this.dispatcherIds : [])]);
    for (const profileId of recipientIds) this.emitToProfile(profileId, name, payload);
  }
}
