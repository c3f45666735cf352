import { systemClock } from '../../apps/server/src/clock';
import { loadRegionConfig } from '../../apps/server/src/region/loadRegionConfig';
import { startWithCleanup } from '../startWithCleanup';
import { createTestTables } from '../testing/createTestTables';
import { writeTestRegion } from '../testing/writeTestRegion';
import { DEMO_TARIFF } from '../ticketing/demoTariff';
import { importRegionIfChanged } from './importRegionIfChanged';
import { prepareDeployment } from './prepareDeployment';

/** A deployment with the demo tariff and an imported timetable of one trip, from A to B. */
export function prepareMinimalDeployment() {
  return startWithCleanup(async addCleanup => {
    const { regionFile, removeRegion } = await writeTestRegion(
      createTestTables({ 'T1-1': 'A 08:00, B 08:10' }),
      { tariff: DEMO_TARIFF },
    );
    addCleanup(removeRegion);
    const deployment = await prepareDeployment(regionFile);
    addCleanup(deployment.close);
    await importRegionIfChanged(
      deployment.environment.DATABASE_URL,
      await loadRegionConfig(regionFile),
      {
        clock: systemClock,
        workerDirectory: deployment.build.workerDirectory,
        reportProgress: () => {},
      },
    );
    return deployment;
  });
}
