import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import type { Config } from '@/server/config';

const CONTENT_HASH = /[0-9a-f]{32}/;
const FILE_EXTENSION = /\.\w+$/;

function createSecurityHeaders({ publicUrl, mapStyleUrl }: Config) {
  // A map style names its own tile, glyph and sprite hosts, which the server cannot know.
  const mapSources = mapStyleUrl ? [new URL(mapStyleUrl).origin, 'https:'] : [];
  const socketOrigin = new URL(publicUrl).origin.replace(/^http/, 'ws');
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'"],
      // react-native-web injects its style sheet at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:', ...mapSources],
      connectSrc: ["'self'", socketOrigin, ...mapSources],
      // MapLibre starts its worker from a blob.
      workerSrc: ["'self'", 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
    strictTransportSecurity: publicUrl.startsWith('https:') && 'max-age=31536000',
    xFrameOptions: 'DENY',
    // Tile servers often check the origin. The path can hold a tracking token and is never sent.
    referrerPolicy: 'strict-origin',
  });
}

/** Serves the exported single-page app from `webDirectory`. */
export function createWebApp(config: Config, webDirectory: string): Hono {
  const serveFile = serveStatic({ root: webDirectory, precompressed: true });
  const serveIndex = serveStatic({ root: webDirectory, path: 'index.html', precompressed: true });

  return new Hono()
    .use(createSecurityHeaders(config))
    .get('*', (http, next) => {
      const isFile = FILE_EXTENSION.test(http.req.path);
      const isImmutable = isFile && CONTENT_HASH.test(http.req.path);
      http.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      return isFile ? serveFile(http, next) : serveIndex(http, next);
    })
    .notFound((http) => http.text('Not found', 404, { 'cache-control': 'no-store' }));
}
