import { noop } from 'es-toolkit';
import { createServer, type ServerResponse } from 'node:http';
import { listenOnLoopback } from '../../../test/utils/listenOnLoopback';
import { createOpenMeteoProvider } from './createOpenMeteoProvider';

const DAILY = {
  time: ['2027-05-10', '2027-05-11'],
  weather_code: [61, null],
  temperature_2m_max: [21.4, null],
  temperature_2m_min: [9, null],
  precipitation_sum: [0, null],
};

async function startProvider(respond: (response: ServerResponse) => void, timeoutMs?: number) {
  const queries: Record<string, string>[] = [];
  const server = createServer((request, response) => {
    queries.push(Object.fromEntries(new URLSearchParams(request.url?.split('?')[1])));
    respond(response);
  });
  const url = `http://${await listenOnLoopback(server)}/v1/forecast?apikey=key`;
  const provider = createOpenMeteoProvider({ getSetting: () => url, timeoutMs });
  return { queries, fetchDays: () => provider.fetchDays([-7.62, 42.81], 2) };
}

it('sends the position, the time zone and the API key of FORECAST_API_URL', async () => {
  const { queries, fetchDays } = await startProvider((response) =>
    response.end(JSON.stringify({ daily: DAILY })),
  );
  await fetchDays();
  expect(queries).toEqual([
    {
      apikey: 'key',
      latitude: '42.81',
      longitude: '-7.62',
      daily: 'weather_code,temperature_2m_max,temperature_2m_min,precipitation_sum',
      timezone: 'auto',
      forecast_days: '2',
    },
  ]);
});

it('converts the parallel arrays to days and keeps null values', async () => {
  const { fetchDays } = await startProvider((response) =>
    response.end(JSON.stringify({ daily: DAILY })),
  );
  expect(await fetchDays()).toEqual([
    { date: '2027-05-10', minC: 9, maxC: 21.4, precipMm: 0, code: 61 },
    { date: '2027-05-11', minC: null, maxC: null, precipMm: null, code: null },
  ]);
});

it('rejects arrays of different lengths', async () => {
  const body = JSON.stringify({ daily: { ...DAILY, weather_code: [61] } });
  const { fetchDays } = await startProvider((response) => response.end(body));
  await expect(fetchDays()).rejects.toThrow('length of daily.time');
});

it('rejects an error status', async () => {
  const { fetchDays } = await startProvider((response) => response.writeHead(429).end());
  await expect(fetchDays()).rejects.toThrow('HTTP 429');
});

it('rejects when the server does not respond within timeoutMs', async () => {
  const { fetchDays } = await startProvider(noop, 50);
  await expect(fetchDays()).rejects.toMatchObject({ name: 'TimeoutError' });
});
