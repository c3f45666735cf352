import { expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../../../../dev/database/databaseAdministration';
import { connectDatabase } from '../connectDatabase';
import { MIGRATIONS } from '../migrations';

test('instances that start together apply each migration once', async () => {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  onTestFinished(dropDatabase);
  const pools = await Promise.all(
    Array.from({ length: 4 }, () => connectDatabase(databaseUrl)),
  );
  const [rows] = await pools[0].query('SELECT name FROM migrations');
  await Promise.all(pools.map(pool => pool.close()));
  expect(rows).toEqual(MIGRATIONS.map(({ name }) => ({ name })));
});
