type DeferredScreens = typeof import('./deferred-screens');

/** A phone bundle has no chunks. An inline require keeps these screens and zod from running at launch. */
function requireScreens(): DeferredScreens {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import would run at launch
  return require('./deferred-screens');
}

export async function loadDeferredScreens(): Promise<DeferredScreens> {
  return requireScreens();
}

export function deferScreen<Name extends keyof DeferredScreens>(name: Name): DeferredScreens[Name] {
  return requireScreens()[name];
}
