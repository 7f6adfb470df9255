import type { Notice } from '@/domain/contracts/notices';

/** The server's half of the app's `PushChannel`. Production has none, so notices show in the app. */
export interface PushGateway {
  sendNotice(pushToken: string, notice: Notice): Promise<void>;
}
