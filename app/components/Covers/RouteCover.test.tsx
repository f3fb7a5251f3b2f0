import { render, screen } from '@testing-library/react-native';
import { CATALOG_ROUTE_IDS } from '@vieira/core';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { RouteCover } from './RouteCover';

/** Renders `element` and returns every value of the native string property `propertyName`. */
function collectPropertyValues(element: ReactElement, propertyName: string): string[] {
  const tree = JSON.stringify(render(element).toJSON());
  return tree.match(new RegExp(`(?<="${propertyName}":")[^"]+`, 'g')) ?? [];
}

function renderPathData(routeId: string): string {
  return collectPropertyValues(<RouteCover routeId={routeId} />, 'd').join();
}

test('every catalog route and a custom route have distinct illustrations', () => {
  const routeIds = [...CATALOG_ROUTE_IDS, 'custom-1'];
  expect(uniq(routeIds.map(renderPathData))).toHaveLength(routeIds.length);
});

test('ids outside the catalog share one illustration', () => {
  expect(renderPathData('custom-1')).toBe(renderPathData('custom-2'));
});

test('two covers of one route have no gradient id in common', () => {
  const cover = <RouteCover routeId="frances" />;
  const idsOfOneCover = collectPropertyValues(cover, 'brushRef');
  const idsOfTwoCovers = collectPropertyValues(
    <>
      {cover}
      {cover}
    </>,
    'brushRef',
  );
  expect(idsOfOneCover).not.toHaveLength(0);
  expect(uniq(idsOfTwoCovers)).toHaveLength(2 * idsOfOneCover.length);
});

test('the cover is hidden from screen readers', () => {
  render(<RouteCover routeId="frances" />);
  expect(screen.toJSON()).toMatchObject({ props: { 'aria-hidden': true } });
});
