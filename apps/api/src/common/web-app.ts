import { Router, static as serveFolder } from 'express';
import helmet from 'helmet';
import { API_PREFIX } from '@yvo/contract';

const pageHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // WebAssembly reads QR codes.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:', 'https://api.mapbox.com'],
      connectSrc: ["'self'", 'blob:', 'data:', 'https://*.sentry.io'],
      workerSrc: ["'self'", 'blob:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** The web build, with its one page for every screen's path. */
export function webApp(folder: string): Router {
  const files = serveFolder(folder, {
    index: false,
    redirect: false,
    // These have their content's hash in their names.
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        /[.-][0-9a-f]{32}\./.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      ),
  });
  return Router()
    .use(pageHeaders)
    .use(files)
    .get(/^[^.]*$/, (request, response, next) => {
      if (request.path.startsWith(API_PREFIX)) next();
      else
        response.sendFile('index.html', {
          root: folder,
          headers: { 'Cache-Control': 'no-cache' },
        });
    });
}
