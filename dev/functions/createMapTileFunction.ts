import { memoize } from 'es-toolkit';
import { onRequest } from 'firebase-functions/https';

const TILE_PATH_PATTERN = /^\/1?\d\/\d{1,6}\/\d{1,6}$/;

/** `GET /mapTile/{z}/{x}/{y}` stands in for the tile server of the follower page. */
export function createMapTileFunction() {
  const getTileImage = memoize(async (path: string) => {
    // Imported on demand, so that the other functions start without loading sharp.
    const { renderMapTile } = await import('./renderMapTile');
    const [, zoom = 0, x = 0, y = 0] = path.split('/').map(Number);
    return renderMapTile({ zoom, x, y });
  });

  return onRequest(async (request, response) => {
    if (!TILE_PATH_PATTERN.test(request.path)) {
      response.sendStatus(404);
      return;
    }
    const image = await getTileImage(request.path);
    response.set('Cache-Control', 'public, max-age=86400').type('image/jpeg').send(image);
  });
}
