import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createCatalog } from '../../shop/createCatalog';
import { TariffSchema } from '../tariffSchema';

const PRICE = { zones: 1, passenger: 'adult', regularPriceCents: 300 };
const TICKET_TYPE = {
  id: 'single',
  kind: 'single',
  names: { en: 'Single', de: 'Einzel' },
  prices: [PRICE],
};

function listIssuePaths(changes) {
  const result = v.safeParse(TariffSchema, {
    taxRate: 0.07,
    ticketTypes: [TICKET_TYPE],
    ...changes,
  });
  return result.issues?.map(issue => v.getDotPath(issue));
}

test.each([
  [{ discountRate: 0.061 }, 'discountRate'],
  [{ prices: [{ ...PRICE, discountRate: 6 }] }, 'prices.0.discountRate'],
  [
    { prices: [{ ...PRICE, regularPriceCents: 2.8 }] },
    'prices.0.regularPriceCents',
  ],
  [{ prices: [PRICE, PRICE] }, 'prices.1'],
  [{ kind: 'time' }, 'durationMinutes'],
  [{ kind: 'day', durationMinutes: 1440 }, 'durationMinutes'],
  [{ names: { en: 'Single' } }, 'names.de'],
])('a ticket type with %j is refused at %s', (changes, path) => {
  expect(
    listIssuePaths({ ticketTypes: [{ ...TICKET_TYPE, ...changes }] }),
  ).toEqual([`ticketTypes.0.${path}`]);
});

test.each([
  [{ taxRate: 7 }, 'taxRate'],
  [{ topSellers: ['single-2-adult'] }, 'topSellers'],
  [{ ticketTypes: [TICKET_TYPE, TICKET_TYPE] }, 'ticketTypes.1'],
])('a tariff with %j is refused at %s', (changes, path) => {
  expect(listIssuePaths(changes)).toEqual([path]);
});

test("a price's discount rate overrides that of its ticket type", () => {
  const prices = [PRICE, { ...PRICE, zones: 2, discountRate: 0 }];
  const tariff = v.parse(TariffSchema, {
    taxRate: 0,
    ticketTypes: [{ ...TICKET_TYPE, discountRate: 0.06, prices }],
  });
  expect(
    [...createCatalog(tariff).values()].map(
      product => product.mobilePriceCents,
    ),
  ).toEqual([282, 300]);
});

test('a region without a tariff has no products', () => {
  expect(createCatalog(undefined).size).toBe(0);
});
