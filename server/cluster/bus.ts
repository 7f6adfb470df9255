import { randomBytes } from 'node:crypto';
import type { Logger } from 'pino';
import { createFrameReader, splitIntoFrames } from './frames';
import { openNotifyChannel } from './notify-channel';

const BATCH_INTERVAL_MS = 10;

/** A topic name that carries the type of its messages. Messages must survive a JSON round trip. */
export type Topic<Message> = string & { readonly messageType?: Message };

export function defineTopic<Message>(name: string): Topic<Message> {
  return name;
}

/** Publish and subscribe between all servers that share a database. Delivery is at most once. */
export interface ClusterBus {
  /** Calls local subscribers synchronously. Other servers receive messages in publication order. */
  publish<Message>(topic: Topic<Message>, message: NoInfer<Message>): void;
  subscribe<Message>(topic: Topic<Message>, listener: (message: Message, isLocal: boolean) => void): void;
  /** While false, messages from other servers are being missed, so caches must be bypassed. */
  isConnected(): boolean;
  /** Called with false on disconnect, and with true when any server has reconnected or another has crashed. */
  onConnectionChange(listener: (isConnected: boolean) => void): void;
  close(): Promise<void>;
}

type Listener = (message: never, isLocal: boolean) => void;
type Envelope = [topic: string, message: unknown];

const CONNECTION_TOPIC = defineTopic<boolean>('connection');

export async function connectClusterBus(databaseUrl: string, logger: Logger): Promise<ClusterBus> {
  const serverId = randomBytes(6).toString('hex');
  const listenersByTopic = new Map<string, Listener[]>();
  let readFrame = createFrameReader(serverId);
  let batch: Envelope[] = [];
  let hasDiscardedMessages = false;
  let flushTimer: ReturnType<typeof setTimeout> | undefined;

  function deliverMessage(topic: string, message: unknown, isLocal: boolean): void {
    for (const listener of listenersByTopic.get(topic) ?? []) {
      try {
        listener(message as never, isLocal);
      } catch (error) {
        logger.error({ err: error, topic }, 'Cluster bus subscriber failed');
      }
    }
  }

  function flushBatch(): void {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    if (batch.length === 0) return;
    if (channel.hasPeers()) void channel.notify(splitIntoFrames(serverId, JSON.stringify(batch)));
    else hasDiscardedMessages = true;
    batch = [];
  }

  function sendToPeers(topic: string, message: unknown): void {
    batch.push([topic, message]);
    flushTimer ??= setTimeout(flushBatch, BATCH_INTERVAL_MS);
  }

  function publish(topic: string, message: unknown): void {
    sendToPeers(topic, message);
    deliverMessage(topic, message, true);
  }

  function subscribe(topic: string, listener: Listener): void {
    listenersByTopic.set(topic, [...(listenersByTopic.get(topic) ?? []), listener]);
  }

  const channel = await openNotifyChannel({
    databaseUrl,
    logger,
    onPayload(frame) {
      const text = readFrame(frame);
      if (text === null) return;
      for (const [topic, message] of JSON.parse(text) as Envelope[]) deliverMessage(topic, message, false);
    },
    onPeerJoined() {
      // The peer was already listening, so it may rely on a message that was discarded a moment ago.
      if (hasDiscardedMessages) sendToPeers(CONNECTION_TOPIC, true);
      hasDiscardedMessages = false;
    },
    // The peer may have committed changes whose messages it never sent.
    onPeerLost: () => deliverMessage(CONNECTION_TOPIC, true, true),
    onConnectionChange(isConnected) {
      if (isConnected) {
        // The other servers missed this server's messages too.
        publish(CONNECTION_TOPIC, true);
      } else {
        readFrame = createFrameReader(serverId);
        deliverMessage(CONNECTION_TOPIC, false, true);
      }
    },
  });

  return {
    publish,
    subscribe,
    isConnected: channel.isConnected,
    onConnectionChange: (listener) => subscribe(CONNECTION_TOPIC, listener),
    close() {
      flushBatch();
      return channel.close();
    },
  };
}
