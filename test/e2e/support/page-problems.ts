import type { Page } from '@playwright/test';

// Chromium logs every refused API request, and its software renderer logs performance hints.
const BROWSER_NOISE = /GL Driver Message|GPU stall|software WebGL|WebSocket connection to .*socket\.io/;

const problemsByPage = new WeakMap<Page, string[]>();

/** Records uncaught errors, console warnings and errors, and requests to any host but `serverUrl`. */
export function recordPageProblems(page: Page, serverUrl: string): void {
  const problems: string[] = [];
  problemsByPage.set(page, problems);
  page.on('pageerror', (error) => problems.push(`Uncaught: ${error.stack?.slice(0, 600) ?? error.message}`));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    const isApiFailure = /\/(api|socket\.io)\//.test(message.location().url);
    if (isProblem && !isApiFailure && !BROWSER_NOISE.test(message.text()))
      problems.push(`Console: ${message.text().slice(0, 600)}`);
  });
  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(serverUrl)) problems.push(`Outside request: ${url}`);
  });
}

/** Returns the distinct problems recorded since the previous call. */
export function takePageProblems(page: Page): string[] {
  return [...new Set(problemsByPage.get(page)?.splice(0))];
}
