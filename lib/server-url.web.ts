/** The server hosts the web app on the API's origin. */
export function getServerUrl(): string {
  return window.location.origin;
}
