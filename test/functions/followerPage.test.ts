import { DAY_MS, getLocalDate, importGpx, MINUTE_MS } from '@vieira/core';
import { sumBy } from 'es-toolkit';
import * as z from 'zod';
import { seedRecords } from '../../dev/seed/seedRecords';
import { invalidateFollowerPages } from '../../functions/src/followers/pageVersion';
import { GALLERY_PAGE_SIZE } from '../../functions/src/followers/sharedRecords';
import { countFirestoreReads } from '../utils/countFirestoreReads';
import { createGpxFile, createSavedRoute, generateRecording } from '../utils/customRouteFixtures';
import { seedPhotoRecords, seedWalkPlace } from '../utils/followerFixtures';
import { createFollowHarness, type FollowHarness } from './followHarness';

const TODAY = getLocalDate(Date.now());

const getLastLogPath = ({ stageLogs }: FollowHarness) =>
  `stageLogs/${String(stageLogs.at(-1)?.id)}`;

/** Returns the query string of the link with `label`. */
function findLinkQuery(page: string, label: string): string | undefined {
  return new RegExp(`href="[^"?]*(\\?[^"#]*)[^"]*"\\s*>${label}`).exec(page)?.[1];
}

describe('content', () => {
  it('adds the open stage to the km walked', async () => {
    const { fetchText, stageLogs } = await createFollowHarness({
      getWalkChanges: () => ({ openStage: { id: 'open', date: TODAY, km: 10 } }),
    });
    const expectedKm = sumBy(stageLogs, ({ km }) => km) + 10;
    expect(await fetchText()).toContain(`<dd>${expectedKm.toFixed(1)}\u00a0km</dd>`);
  });

  it.each([
    ['Europe/Madrid', '11 May, 14:20 (local time)'],
    ['Not/AZone', '11 May, 12:20 UTC'],
  ])('gives the time of the last news for time zone %s', async (timeZone, expected) => {
    const progress = {
      kmAlong: 700,
      recordedAt: Date.parse('2020-05-11T12:20Z'),
      isOffRoute: false,
    };
    const { fetchText } = await createFollowHarness({
      getWalkChanges: () => ({ timeZone, progress }),
    });
    expect(await fetchText()).toContain(`No news since ${expected}`);
  });

  it('names no current village for a walker who is off the route', async () => {
    const { fetchText } = await createFollowHarness({
      getWalkChanges: () => ({
        progress: { kmAlong: 700, recordedAt: Date.now(), isOffRoute: true },
        openStage: { id: 'open', date: TODAY, km: 10 },
      }),
    });
    expect(await fetchText()).toContain('<h1>Anna is walking off the main route</h1>');
  });

  it('shows a walk on a custom route', async () => {
    const { services, walk, fetchText } = await createFollowHarness({
      status: 'planned',
      getWalkChanges: () => ({ routeId: 'custom', startKm: 0, endKm: 2 }),
    });
    const gpxFile = createGpxFile([generateRecording(400)], 'Coast path');
    const route = { ...createSavedRoute(importGpx(gpxFile)), id: 'custom', ownerId: walk.ownerId };
    await seedRecords(services, 'routes', [route]);
    expect(await fetchText()).toContain('Coast path');
  });

  it('renders markup in every user-written field as text', async () => {
    const markup = '"><b>x</b>';
    const harness = await createFollowHarness({
      user: { displayName: markup },
      getWalkChanges: () => ({ startName: markup, endName: markup, status: 'finished' }),
    });
    await harness.updateDocument(getLastLogPath(harness), {
      startName: markup,
      endName: markup,
      overnightPlace: markup,
    });
    await seedWalkPlace(harness.services, harness, { name: markup });

    const response = await harness.submitMessage({
      submissionId: markup,
      senderName: markup,
      text: markup,
    });
    const page = await response.text();

    expect(page).toContain('&quot;&gt;&lt;b&gt;x&lt;/b&gt;');
    expect(page).not.toContain('<b>');
  });

  it.each([
    ['', 'fr, de;q=0.5, it;q=0.8', 'it'],
    ['?lang=es', 'de', 'es'],
    ['?lang=xx', 'fr', 'en'],
  ])('selects the language for query "%s" and header "%s"', async (query, header, expected) => {
    const { fetchText } = await createFollowHarness();
    const page = await fetchText(query, { headers: { 'Accept-Language': header } });
    expect(page).toContain(`<html lang="${expected}">`);
  });

  it('is served with the function name in the path, as behind Firebase Hosting', async () => {
    const { app, token } = await createFollowHarness();
    expect((await app.request(`/follow/${token}`)).status).toBe(200);
  });
});

describe('privacy', () => {
  it('omits the track, the label, place notes and messages', async () => {
    const harness = await createFollowHarness();
    await harness.updateDocument(getLastLogPath(harness), { track: 'SECRET' });
    await harness.updateDocument(`followInvites/${harness.invite.id}`, { label: 'SECRET' });
    await seedWalkPlace(harness.services, harness, { note: 'SECRET' });
    await harness.submitMessage({ senderName: 'SECRET', text: 'SECRET' });

    expect(await harness.fetchText()).not.toContain('SECRET');
  });

  it('forbids indexing, caching, referrers and foreign content', async () => {
    const response = await (await createFollowHarness()).sendRequest();

    expect(response.headers.get('X-Robots-Tag')).toContain('noindex');
    expect(response.headers.get('Cache-Control')).toBe('private, no-store');
    expect(response.headers.get('Referrer-Policy')).toBe('no-referrer');
    expect(response.headers.get('Content-Security-Policy')).toMatch(
      /^default-src 'none'(?!.*unsafe)/,
    );
    expect(await response.text()).toContain('<meta name="robots" content="noindex');
  });

  it('gives a link preview no position', async () => {
    const { fetchText, walk } = await createFollowHarness();
    const page = await fetchText('', { headers: { 'User-Agent': 'facebookexternalhit/1.1' } });
    expect(page).not.toContain(walk.startName);
  });
});

describe('paging', () => {
  it('moves earlier days to the next page', async () => {
    const { fetchText } = await createFollowHarness({ firstStageOrder: 1, walkedStageCount: 7 });
    const firstPage = await fetchText();
    const secondPage = await fetchText(findLinkQuery(firstPage, 'Earlier days'));

    expect(firstPage.match(/Day \d/g)).toEqual(['Day 7', 'Day 6', 'Day 5', 'Day 4', 'Day 3']);
    expect(secondPage.match(/Day \d|Earlier days/g)).toEqual(['Day 2', 'Day 1']);
  });

  it('counts only the uploaded photos of a day with no stage', async () => {
    const { services, walk, fetchText } = await createFollowHarness();
    await seedPhotoRecords(services, walk, TODAY, 5, { url: null });
    await seedPhotoRecords(services, walk, TODAY, 9);
    await seedPhotoRecords(services, walk, String(walk.startDate), 2);
    expect(await fetchText()).toContain('All 9 photos');
  });

  it('lists each photo of a gallery once across its pages', async () => {
    const { services, walk, fetchText } = await createFollowHarness();
    const photos = await seedPhotoRecords(services, walk, TODAY, GALLERY_PAGE_SIZE + 2);
    const firstPage = await fetchText(`/days/${TODAY}`);
    const secondPage = await fetchText(
      `/days/${TODAY}${String(findLinkQuery(firstPage, 'More photos'))}`,
    );

    expect((firstPage + secondPage).match(/[\w-]+(?=\/thumbnail)/g)).toEqual(
      photos.map(({ id }) => id),
    );
  });
});

describe('version', () => {
  let harness: FollowHarness;

  async function fetchVersion(): Promise<string> {
    const response = await harness.sendRequest('/version');
    return z.object({ version: z.string() }).parse(await response.json()).version;
  }

  beforeEach(async () => {
    const progress = { kmAlong: 700, recordedAt: Date.now(), isOffRoute: false };
    harness = await createFollowHarness({ getWalkChanges: () => ({ progress }) });
    await seedPhotoRecords(harness.services, harness.walk, TODAY, 1, { id: 'older' });
    await seedPhotoRecords(harness.services, harness.walk, TODAY, 1);
    await seedWalkPlace(harness.services, harness, { id: 'fountain' });
    harness.services.clock.advanceTime(MINUTE_MS);
  });

  it('equals that of the page while nothing changes', async () => {
    expect(await harness.fetchText()).toContain(`data-version="${await fetchVersion()}"`);
  });

  it('takes 5 reads', async () => {
    expect(await countFirestoreReads(harness.services.firestore, fetchVersion)).toBe(5);
  });

  it.each<[string, () => unknown]>([
    [
      'the walker moves',
      () => harness.updateDocument(`walks/${harness.walk.id}`, { 'progress.kmAlong': 701 }),
    ],
    ['an older photo is deleted', () => harness.writeTombstone('photos/older')],
    ['a place is deleted', () => harness.writeTombstone('places/fountain')],
    ['a stage log is deleted', () => harness.writeTombstone(getLastLogPath(harness))],
    ['the position becomes stale', () => harness.services.clock.advanceTime(DAY_MS)],
    [
      'a trigger invalidates it',
      () => invalidateFollowerPages(harness.services.firestore, harness.walk.ownerId),
    ],
  ])('changes when %s', async (_name, applyChange) => {
    const previousVersion = await fetchVersion();
    await applyChange();
    expect(await fetchVersion()).not.toBe(previousVersion);
  });
});
