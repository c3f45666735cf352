import type * as v from 'valibot';
import type { TariffSchema } from '../../apps/server/src/region/tariffSchema';

/** Each list holds the regular prices for 1 to 5 zones and the whole network. */
function listPrices(adultCents: number[], childCents: number[]) {
  return adultCents.flatMap((regularPriceCents, index) => [
    { zones: index + 1, passenger: 'adult' as const, regularPriceCents },
    {
      zones: index + 1,
      passenger: 'child' as const,
      regularPriceCents: childCents[index],
    },
  ]);
}

/** A fictional tariff in the region file's format. */
export const DEMO_TARIFF: v.InferInput<typeof TariffSchema> = {
  taxRate: 0.07,
  ticketTypes: [
    {
      id: 'single',
      kind: 'single',
      names: { en: 'Single', de: 'Einzelticket' },
      discountRate: 0.06,
      prices: listPrices(
        [300, 400, 500, 650, 800, 950],
        [150, 200, 250, 350, 400, 500],
      ),
    },
    {
      id: 'day',
      kind: 'day',
      names: { en: 'Day ticket', de: 'Tagesticket' },
      discountRate: 0.06,
      prices: listPrices(
        [700, 900, 1100, 1400, 1700, 2000],
        [350, 450, 530, 700, 850, 1000],
        // Gives day-3-child a mobile price of exactly 500 cents.
      ).map(price =>
        price.regularPriceCents === 530
          ? { ...price, discountRate: 0.056 }
          : price,
      ),
    },
    {
      id: '4-hours',
      kind: 'time',
      names: { en: '4 hours', de: '4 Stunden' },
      durationMinutes: 4 * 60,
      discountRate: 0.05,
      prices: listPrices(
        [500, 680, 860, 1100, 1360, 1600],
        [260, 340, 440, 560, 680, 800],
      ),
    },
    {
      id: '7-days',
      kind: 'time',
      names: { en: '7 days', de: '7 Tage' },
      durationMinutes: 7 * 24 * 60,
      discountRate: 0.06,
      prices: listPrices(
        [2500, 3300, 4100, 5200, 6300, 7400],
        [1250, 1650, 2050, 2600, 3150, 3700],
      ),
    },
    {
      id: '30-days',
      kind: 'time',
      names: { en: '30 days', de: '30 Tage' },
      durationMinutes: 30 * 24 * 60,
      discountRate: 0.03,
      prices: listPrices(
        [7000, 9200, 11_400, 14_400, 17_400, 20_400],
        [3500, 4600, 5700, 7200, 8700, 10_200],
      ),
    },
  ],
  topSellers: ['single-1-adult', 'day-1-adult', 'single-2-adult'],
};
