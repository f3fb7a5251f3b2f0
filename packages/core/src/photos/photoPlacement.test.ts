import { buildDemoWalk } from '../../../../dev/seed/buildDemoWalk';
import { getPhotoPlacement, getWalkDates, type PhotoCapture } from './photoPlacement';

const NOW = new Date(2027, 4, 14, 12).getTime();
const walkDates = { startDate: '2027-05-10', endDate: null };

function createCapture(date: string): PhotoCapture {
  return { date, takenAt: Date.parse(date), coordinates: [-7.6, 42.8] };
}

it.each(['2027-05-10', '2027-05-14'])('keeps the day and position of a photo from %s', (date) => {
  const placement = getPhotoPlacement(walkDates, createCapture(date), NOW);
  expect(placement).toEqual({ date, takenAt: Date.parse(date), lon: -7.6, lat: 42.8 });
});

it.each(['2027-05-09', '2027-05-15'])('puts a photo from %s on today, unlocated', (date) => {
  const placement = getPhotoPlacement(walkDates, createCapture(date), NOW);
  expect(placement).toEqual({ date: '2027-05-14', takenAt: NOW, lon: null, lat: null });
});

it('puts an undated photo on the fallback date', () => {
  expect(getPhotoPlacement(walkDates, null, NOW, '2027-05-11').date).toBe('2027-05-11');
});

it('puts a photo taken between the last stage and a late finish on the day of that stage', () => {
  const { walk, stageLogs } = buildDemoWalk({ ownerId: 'anna', status: 'finished' });
  const finishedDates = getWalkDates(
    { ...walk, startDate: '2027-05-10', finishDate: '2027-05-14' },
    stageLogs.map((stageLog) => ({ ...stageLog, date: '2027-05-12' })),
  );
  const placement = getPhotoPlacement(finishedDates, createCapture('2027-05-13'), NOW);
  expect(placement).toMatchObject({ date: '2027-05-12', lon: null });
});
