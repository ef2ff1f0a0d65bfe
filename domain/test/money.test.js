import fc from 'fast-check';
import { formatPaise } from '../src/money.js';

test.each([
  [12345650, '₹1,23,456.50'],
  [-123450, '-₹1,234.50'],
  [5, '₹0.05'],
  [0, '₹0.00'],
])('%i paise reads %s', (paise, expected) => {
  expect(formatPaise(paise)).toBe(expected);
});

test('showPlus marks only a positive amount', () => {
  expect([100, 0].map(paise => formatPaise(paise, { showPlus: true }))).toEqual(
    ['+₹1.00', '₹0.00'],
  );
});

test("any amount reads as in Node's en-IN format", () => {
  const reference = new Intl.NumberFormat('en-IN', {
    style: 'currency',
    currency: 'INR',
  });
  fc.assert(
    fc.property(fc.integer({ min: -1e13, max: 1e13 }), paise => {
      expect(formatPaise(paise)).toBe(reference.format(paise / 100));
    }),
  );
});
