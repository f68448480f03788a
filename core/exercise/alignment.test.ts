import * as fc from 'fast-check';
import { distance } from 'fastest-levenshtein';

import { align, matches } from './alignment';

const row = (columns, side) =>
  columns.map((column) => column[side] ?? '_').join('');

it.each([
  ['PARIS', 'PRIS', 'PARIS', 'P_RIS'],
  ['PARIS', 'PAR', 'PARIS', 'PAR__'],
  ['ARM', 'AKM', 'ARM', 'AKM'],
  ['ARM', 'ARMS', 'ARM_', 'ARMS'],
  ['AB', 'BC', 'AB_', '_BC'],
])('sets %s over %s', (wanted, given, top, bottom) => {
  const columns = align([...wanted], [...given]);
  expect([row(columns, 'wanted'), row(columns, 'given')]).toEqual([
    top,
    bottom,
  ]);
});

it('keeps both texts whole, and has as many faults as their edit distance', () => {
  const text = fc.string({ unit: fc.constantFrom(...'KMR'), maxLength: 12 });
  fc.assert(
    fc.property(text, text, (wanted, given) => {
      const columns = align([...wanted], [...given]);
      expect(row(columns, 'wanted').replaceAll('_', '')).toBe(wanted);
      expect(row(columns, 'given').replaceAll('_', '')).toBe(given);
      expect(columns.filter((column) => !matches(column))).toHaveLength(
        distance(wanted, given),
      );
    }),
  );
});
