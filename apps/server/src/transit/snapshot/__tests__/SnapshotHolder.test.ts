import { expect, test } from 'vitest';
import { SnapshotHolder } from '../SnapshotHolder';

test('a snapshot becomes active only together with all of its derived state', async () => {
  const holder = new SnapshotHolder();
  const events = [];
  const getName = holder.deriveState(
    snapshot => snapshot.name,
    name => events.push(`dispose ${name}`),
  );
  holder.deriveState(async snapshot => {
    events.push(
      `prepare ${getName(snapshot)} while serving ${holder.hasSnapshot() ? getName() : 'nothing'}`,
    );
    if (snapshot.name === 'defective') {
      throw new Error('preparation failed');
    }
  });

  expect(getName).toThrow(
    expect.objectContaining({ statusCode: 503, code: 'not_ready' }),
  );
  await holder.activateSnapshot({ name: 'first' });
  await expect(holder.activateSnapshot({ name: 'defective' })).rejects.toThrow(
    'preparation failed',
  );
  await holder.activateSnapshot({ name: 'second' });

  expect(getName()).toBe('second');
  expect(events).toEqual([
    'prepare first while serving nothing',
    'prepare defective while serving first',
    'dispose defective',
    'prepare second while serving first',
    'dispose first',
  ]);
});
