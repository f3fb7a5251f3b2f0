import { layOutLabels } from './mapLabels';

it('moves a colliding label below its point', () => {
  const labels = layOutLabels(
    [
      { text: 'Melide', point: [300, 200] },
      { text: 'Arzúa', point: [345, 200] },
    ],
    1,
  );
  expect(labels.map(({ offset }) => Math.sign(offset[1]))).toEqual([-1, 1]);
});

it('labels only the first of several close points', () => {
  const labels = layOutLabels(
    ['Melide', 'Arzúa', 'Boente'].map((text) => ({ text, point: [300, 200] })),
    1,
  );
  expect(labels.map(({ text }) => text)).toEqual(['Melide']);
});

it('shifts a label at the edge into the view box', () => {
  const [label] = layOutLabels([{ text: 'Santiago de Compostela', point: [5, 200] }], 1);
  expect(label?.offset[0]).toBeGreaterThan(60);
});

it('puts a label beside a line that runs north to south', () => {
  const [label] = layOutLabels([{ text: 'Tui', point: [300, 200] }], 1, [
    [300, 180],
    [300, 220],
  ]);
  expect(label?.offset[1]).toBe(0);
});
