import { getServerNow } from './clock';
import { createDeviceStore } from './persisted-store';

export interface CodeRequest {
  phone: string;
  /** By the server's clock. */
  resendAtMs: number;
}

/** The sign-in code that is awaited. It is not a route parameter, so the phone stays out of the URL. */
export const useCodeRequest = createDeviceStore<{ codeRequest: CodeRequest | null }>('code-request', () => ({
  codeRequest: null,
}));

export function recordCodeRequest(phone: string, resendAfterSeconds: number): void {
  const resendAtMs = getServerNow().getTime() + resendAfterSeconds * 1000;
  useCodeRequest.setState({ codeRequest: { phone, resendAtMs } });
}

/** True while the server would refuse to send `phone` another code. */
export function hasRecentCode(phone: string): boolean {
  const { codeRequest } = useCodeRequest.getState();
  return codeRequest?.phone === phone && codeRequest.resendAtMs > getServerNow().getTime();
}
