import type { MapPin } from './MapView';
import { spreadCoincidentPins } from './spreadCoincidentPins';

function createPin(id: string, lon: number): MapPin {
  return { id, kind: 'photo', coordinates: [lon, 42.8] };
}

it('does not move pins with distinct coordinates', () => {
  const pins = [createPin('first', -7.5), createPin('second', -7.6)];
  expect(spreadCoincidentPins(pins)).toEqual(pins);
});

it('separates pins with equal coordinates', () => {
  const [first, second] = spreadCoincidentPins([
    createPin('first', -7.5),
    createPin('second', -7.5),
  ]);
  expect(first?.coordinates).not.toEqual(second?.coordinates);
});
