import { createTemporaryDatabase } from '../database/databaseAdministration';
import { createFakeServer } from '../fakes/createFakeServer';
import { startWithCleanup } from '../startWithCleanup';
import { startTicketingFakes } from '../ticketing/startTicketingFakes';
import { buildTemporaryServer } from './buildTemporaryServer';

/** Provides the production build, a temporary database, the fakes, and the environment that connects them. */
export function prepareDeployment(regionFile: string) {
  return startWithCleanup(async addCleanup => {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
    addCleanup(dropDatabase);
    const build = await buildTemporaryServer();
    addCleanup(build.removeBuild);

    const fakeServer = await createFakeServer();
    addCleanup(() => fakeServer.close());
    const fakes = await startTicketingFakes(fakeServer);
    const environment = {
      ...fakes.environment,
      DATABASE_URL: databaseUrl,
      REGION_FILE: regionFile,
    };
    return { ...fakes, build, environment };
  });
}

export type Deployment = Awaited<ReturnType<typeof prepareDeployment>>;
