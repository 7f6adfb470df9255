/** A phone bundle has no chunks. An inline require keeps the chat library from running at launch. */
export async function loadMessageList(): Promise<typeof import('./MessageList')> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import would run at launch
  return require('./MessageList');
}
