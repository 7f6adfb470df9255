import type { TestServer } from './test-server';
import type { TestUser } from './users';

/** Oldest first. */
export async function listNoticeKinds(user: TestUser) {
  const { items } = await user.api.request('GET /notices', { query: { limit: 100 } });
  return items.map((notice) => notice.kind).reverse();
}

/** Runs the due jobs, then returns every SMS sent to `phone` so far. */
export async function deliverSms(server: TestServer, phone: string): Promise<string[]> {
  await server.runDueJobs();
  return server.sms.listTexts(phone);
}
