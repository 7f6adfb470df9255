export function loadMessageList() {
  return import('./MessageList');
}
