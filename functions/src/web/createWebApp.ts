import { selectLanguage, type Language } from '@vieira/core';
import { mapValues } from 'es-toolkit';
import { onRequest } from 'firebase-functions/https';
import { Hono, type Context } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { parseAccept } from 'hono/utils/accept';
import { readFile } from 'node:fs/promises';
import type { FunctionServices } from '../FunctionServices';

interface WebEnvironment {
  Variables: {
    /** The function's path as a browser sees it, without a trailing slash. Links start with it. */
    basePath: string;
    language: Language;
  };
}

export type WebApp = Hono<WebEnvironment>;
export type WebContext = Context<WebEnvironment>;

const FONT_FILES = {
  regular: require.resolve('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
};

/** The `lang` query parameter overrides the browser's languages. */
function selectRequestLanguage({ req }: WebContext): Language {
  const browserTags = parseAccept(req.header('Accept-Language') ?? '')
    .filter(({ q }) => q > 0)
    .map(({ type }) => type);
  return selectLanguage([req.query('lang') ?? '', ...browserTags]);
}

/** Creates the router of function `functionName`, with compression, security headers and fonts. */
export function createWebApp(
  { getSetting }: Pick<FunctionServices, 'getSetting'>,
  functionName: string,
): WebApp {
  // A Hosting rewrite keeps the function's name in the path. Other hosts remove it.
  const namePrefix = new RegExp(`^/${functionName}(/|$)`);
  const app = new Hono<WebEnvironment>({
    getPath: (request) => new URL(request.url).pathname.replace(namePrefix, '/'),
  });

  app.use(compress(), secureHeaders({ referrerPolicy: 'no-referrer', xFrameOptions: 'DENY' }));
  app.use((context, next) => {
    const publicPath = new URL(getSetting('PUBLIC_URL')).pathname.replace(/\/$/, '');
    context.set('basePath', `${publicPath}/${functionName}`);
    context.set('language', selectRequestLanguage(context));
    context.header('Cache-Control', 'private, no-store');
    return next();
  });

  for (const [weight, file] of Object.entries(FONT_FILES)) {
    app.get(`/fonts/figtree-${weight}.ttf`, async (context) =>
      context.body(await readFile(file), 200, {
        'Content-Type': 'font/ttf',
        'Cache-Control': 'public, max-age=31536000, immutable',
      }),
    );
  }
  return app;
}

/** Serves `app`, which uses the Fetch API's types, as a Cloud Function, which uses Express's. */
export function createWebFunction(app: WebApp) {
  return onRequest(async (request, response) => {
    const result = await app.request(request.url, {
      method: request.method,
      headers: mapValues(request.headers, String),
      body: request.method === 'POST' ? new Uint8Array(request.rawBody) : null,
    });
    result.headers.forEach((value, name) => response.append(name, value));
    response.status(result.status).end(Buffer.from(await result.arrayBuffer()));
  });
}
