import { PREVIEW_URL } from '../addresses';

/** Requests the bundle once, so that the first page load does not wait for Metro. */
export async function buildPreviewBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${PREVIEW_URL} has no script element`);
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`The preview bundle failed to build: ${body.slice(0, 1500)}`);
}
