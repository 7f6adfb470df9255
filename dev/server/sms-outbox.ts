import type { SentSms } from '@/dev/dev-api';
import type { SmsSender } from '@/server/gateways/sms';

const MAX_KEPT_MESSAGES = 50;

export interface SmsOutbox extends SmsSender {
  /** Newest first. */
  listMessages(): SentSms[];
}

/** Stands in for the SMS gateway: nothing leaves the machine. */
export function createSmsOutbox(onMessage?: (message: SentSms) => void): SmsOutbox {
  let messages: SentSms[] = [];
  return {
    listMessages: () => messages,
    async send(phone, text) {
      const message = { id: (messages[0]?.id ?? 0) + 1, phone, text, sentAt: new Date().toISOString() };
      messages = [message, ...messages].slice(0, MAX_KEPT_MESSAGES);
      onMessage?.(message);
    },
  };
}
