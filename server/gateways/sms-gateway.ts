import type { SmsSender } from './sms';

/** `toWellFormed` replaces an unpaired surrogate, on which `encodeURIComponent` would throw. */
const encodeValue = (value: string) => encodeURIComponent(value.toWellFormed());

function createRequest(urlTemplate: string, phone: string, text: string): Request {
  const url = new URL(
    urlTemplate.replaceAll('{to}', encodeValue(phone)).replaceAll('{text}', encodeValue(text)),
  );
  if (!url.username) return new Request(url);
  // fetch rejects a URL with credentials, so they move to a Basic header.
  const credentials = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`));
  url.username = '';
  url.password = '';
  return new Request(url, { headers: { authorization: `Basic ${credentials.toString('base64')}` } });
}

/** The original error can quote the URL, which holds the gateway's password and the sign-in code. */
function describeFailure(error: unknown): string {
  const { name, cause } = error as Error & { cause?: { code?: string } };
  return cause?.code ?? name;
}

/** Sends through an HTTP gateway such as Kannel. `urlTemplate` contains `{to}` and `{text}`. */
export function createSmsGateway(urlTemplate: string, timeoutMs: number): SmsSender {
  async function requestDelivery(phone: string, text: string): Promise<Response> {
    const response = await fetch(createRequest(urlTemplate, phone, text), {
      signal: AbortSignal.timeout(timeoutMs),
      // A redirect to a login page would otherwise count as accepted.
      redirect: 'manual',
    });
    await response.body?.cancel();
    return response;
  }

  return {
    async send(phone, text) {
      const response = await requestDelivery(phone, text).catch((error: unknown) => {
        throw new Error(`SMS gateway request failed: ${describeFailure(error)}`);
      });
      if (!response.ok) throw new Error(`SMS gateway answered with status ${response.status}`);
    },
  };
}
