import { getMetersBetween } from '@taktline/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import { createTestOsmPbf } from '../../../../../../dev/testing/createTestOsmPbf';
import {
  createStopPosition,
  createTestPosition,
  createTestTables,
} from '../../../../../../dev/testing/createTestTables';
import { createWalkRouter } from '../createWalkRouter';

/** Stop A is at 0,0. */
const STOP_A = 0;
const STREET = { highway: 'residential' };
const STEPS = { highway: 'steps' };
const OPTIONS = { maxMeters: 5000, avoidSteps: false };
const STEP_FREE = { ...OPTIONS, avoidSteps: true };
const RIVER_BANKS = { '-200,0 400,0': STREET, '-200,100 400,100': STREET };
const DETOUR = { '0,0 300,0 300,100 0,100': STREET };

async function createRouter(ways, overrides) {
  const tables = createTestTables({ 'T-1': 'A 08:00, B 08:10' }, overrides);
  return createWalkRouter(
    (
      await compileTestSnapshot(tables, {
        osmPbf: ways && createTestOsmPbf(ways),
      })
    ).streets,
  );
}

function findWalkToStop(router, eastMeters, northMeters, options = OPTIONS) {
  return router.findWalk(
    createTestPosition(eastMeters, northMeters),
    STOP_A,
    options,
  );
}

test('a walk crosses a river only by its bridge', async () => {
  const router = await createRouter({
    ...RIVER_BANKS,
    '400,0 400,100': STREET,
  });
  expect(findWalkToStop(router, 0, 120)).toMatchObject({
    meters: 920,
    hasSteps: false,
  });
  expect(
    findWalkToStop(router, 0, 120, { ...OPTIONS, maxMeters: 919 }),
  ).toBeNull();
  expect(findWalkToStop(await createRouter(RIVER_BANKS), 0, 120)).toBeNull();
});

test('a walk along one edge does not visit its ends', async () => {
  const walk = findWalkToStop(
    await createRouter({ '-900,0 900,0': STREET }),
    100,
    10,
  );
  expect(walk.meters).toBe(110);
  expect(walk.points).toHaveLength(3);
});

test.each([
  ['without an extract', null],
  ['from a position outside the extract', { '-200,0 400,0': STREET }],
  ['to a stop outside the extract', { '-200,1000 400,1000': STREET }],
])('a walk %s is 1.3 times the straight line', async (_situation, ways) => {
  expect(findWalkToStop(await createRouter(ways), 0, 1000)).toMatchObject({
    meters: 1300,
    hasSteps: null,
  });
});

test('a walk at the edge of the extract makes no detour to a distant way', async () => {
  expect(
    findWalkToStop(await createRouter({ '-200,140 400,140': STREET }), 50, 0)
      .meters,
  ).toBe(65);
});

test.each([
  [{ highway: 'cycleway' }, 100],
  [{ highway: 'service', access: 'private', foot: 'yes' }, 100],
  [{ highway: 'motorway' }, 700],
  [{ highway: 'primary', tunnel: 'yes' }, 700],
  [{ highway: 'cycleway', foot: 'no' }, 700],
  [{ highway: 'service', access: 'private' }, 700],
  [{ highway: 'construction', foot: 'yes' }, 700],
  [{ route: 'ferry', foot: 'yes' }, 700],
])(
  'a shortcut tagged %j gives a walk of %i m',
  async (tags, expectedMeters) => {
    expect(
      findWalkToStop(
        await createRouter({ ...DETOUR, '0,0 0,100': tags }),
        0,
        100,
      ).meters,
    ).toBe(expectedMeters);
  },
);

test('a position does not snap to a tunnel below it', async () => {
  const router = await createRouter({
    ...DETOUR,
    '0,0 0,100': { highway: 'footway', tunnel: 'yes' },
  });
  expect(findWalkToStop(router, 0, 80).meters).toBe(120);
});

test('a way with missing nodes stays connected', async () => {
  expect(
    findWalkToStop(
      await createRouter({ '? 0,0 300,0 ? 300,100 0,100': STREET }),
      0,
      100,
    ).meters,
  ).toBe(700);
});

test('a fragment that joins no street does not make its stop unreachable', async () => {
  const router = await createRouter({
    '-20,0 20,0': { railway: 'platform' },
    '-900,40 900,40': STREET,
  });
  expect(findWalkToStop(router, 500, 40).meters).toBe(540);
});

test('an island keeps its own ways and cannot be reached on foot', async () => {
  const router = await createRouter({
    '0,0 50,0 50,50': STREET,
    '-900,600 900,600': STREET,
  });
  expect(findWalkToStop(router, 50, 50).meters).toBe(100);
  expect(findWalkToStop(router, 0, 600)).toBeNull();
});

test('a step-free walk goes around steps', async () => {
  const router = await createRouter({ ...DETOUR, '0,0 0,100': STEPS });
  expect(findWalkToStop(router, 0, 100)).toMatchObject({
    meters: 100,
    hasSteps: true,
  });
  expect(findWalkToStop(router, 0, 100, STEP_FREE)).toMatchObject({
    meters: 700,
    hasSteps: false,
  });
});

test('a platform behind steps is step-free only if the feed declares it accessible', async () => {
  const ways = {
    '0,0 20,0': STREET,
    '20,0 20,80': STEPS,
    '20,80 900,80': STREET,
  };
  const accessibleRouter = await createRouter(ways, {
    stops: { A: { wheelchair_boarding: 1 } },
  });
  expect(
    findWalkToStop(await createRouter(ways), 520, 80, STEP_FREE),
  ).toBeNull();
  expect(findWalkToStop(accessibleRouter, 520, 80, STEP_FREE).meters).toBe(582);
});

test('a metro platform is reached through the entrances of its station', async () => {
  const entrance = { location_type: 2, parent_station: 'S' };
  const stops = {
    A: { parent_station: 'S' },
    S: { location_type: 1, ...createStopPosition(0) },
    stairs: { ...entrance, wheelchair_boarding: 2, ...createStopPosition(100) },
    elevator: {
      ...entrance,
      wheelchair_boarding: 1,
      ...createStopPosition(-200),
    },
  };
  const router = await createRouter(
    { '-900,0 900,0': STREET },
    { stops, routes: { T: { route_type: 1 } } },
  );
  expect(findWalkToStop(router, 10, 0)).toMatchObject({
    meters: 90 + 130,
    hasSteps: true,
  });
  expect(findWalkToStop(router, 10, 0, STEP_FREE)).toMatchObject({
    meters: 210 + 260,
    hasSteps: false,
  });
});

test('both searches, both directions and the geometry agree on random networks', async () => {
  const gridPoint = fc
    .tuple(fc.nat(4), fc.nat(4))
    .map(([east, north]) => `${east * 100},${north * 100}`);
  const way = fc
    .array(gridPoint, { minLength: 2, maxLength: 6 })
    .map(points => points.join(' '));
  const ways = fc.dictionary(way, fc.constantFrom(STREET, STREET, STEPS), {
    minKeys: 6,
    maxKeys: 12,
  });
  let mappedWalkCount = 0;
  await fc.assert(
    fc.asyncProperty(
      ways,
      fc.nat(400),
      fc.nat(400),
      fc.constantFrom(OPTIONS, STEP_FREE),
      async (network, east, north, options) => {
        const router = await createRouter(network);
        const position = createTestPosition(east, north);
        const metersByStop = [];
        router.findStopWalks(position, options, (stopIndex, meters) => {
          metersByStop[stopIndex] = meters;
        });
        const walk = router.findWalk(position, STOP_A, options);
        expect(walk?.meters).toBe(metersByStop[STOP_A]);
        expect(router.findWalk(STOP_A, position, options)?.meters).toBe(
          metersByStop[STOP_A],
        );
        if (walk && walk.hasSteps !== null) {
          const pathMeters = walk.points
            .slice(1)
            .reduce(
              (sum, point, index) =>
                sum + getMetersBetween(walk.points[index], point),
              0,
            );
          expect(Math.abs(pathMeters - walk.meters)).toBeLessThan(1);
          expect(options.avoidSteps && walk.hasSteps).toBe(false);
          mappedWalkCount++;
        }
      },
    ),
    { seed: 1, numRuns: 200 },
  );
  expect(mappedWalkCount).toBeGreaterThan(100);
});
