import { catalog } from '@vieira/catalog';
import { containsAbusiveWord } from './wordFilter';

it.each([
  'FUCK this hill',
  'fuuuuck',
  'what a b1tch',
  '¡Hijo de puta!',
  'Qué cabrón',
  'Vaffanculo',
  'sei uno stronzo',
  'Ihr Arschlöcher',
])('rejects "%s"', (text) => {
  expect(containsAbusiveWord(text)).toBe(true);
});

it.each([
  'A classic cocktail in Scunthorpe; ask for assistance at the pass',
  'Un gato negro, un cono de helado, un cazo y la computadora de Kike en la Diputación',
  'El follaje tapa la flecha, hay cabras y una disputa por la reputación del bar',
  'Ho fatto colazione col pompiere, poi una puntata in terrazza',
  'Der Nebel ist dick, die Dusche schlampig, der Hund wedelt mit dem Schwanz',
  'Le bus est en retard',
  'Bed 15 €, call +34 675 410 537',
])('accepts "%s"', (text) => {
  expect(containsAbusiveWord(text)).toBe(false);
});

it('accepts every guide text and place name of the catalog', () => {
  const routes = catalog.listRoutes().map(({ id }) => ({ ...catalog.getRoute(id), line: [] }));
  const words = new Set(JSON.stringify(routes).split(/[\s"]+/));
  expect([...words].filter(containsAbusiveWord)).toEqual([]);
});
