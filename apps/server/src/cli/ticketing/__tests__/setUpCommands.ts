import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { runCliCommand } from '../../../../../../dev/testing/runCliCommand';
import { setUpTicketing } from '../../../../../../dev/testing/setUpTicketing';

export function setUpCommands() {
  const fixture = setUpTicketing();
  const directory = mkdtempSync(join(tmpdir(), 'taktline-'));
  afterAll(() => rm(directory, { recursive: true }));

  const runCommand = (command, overrides = {}) =>
    runCliCommand(
      {
        ...fixture.server,
        clock: fixture.clock,
        environment: { ...fixture.server.environment, ...overrides },
      },
      ...(Array.isArray(command) ? command : command.split(' ')),
    );
  return { fixture, runCommand, getFilePath: name => join(directory, name) };
}
