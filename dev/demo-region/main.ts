import { existsSync, readdirSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { Command } from 'commander';
import {
  createIntegerParser,
  parseInstantOption,
} from '../../apps/server/src/cli/optionParsers';
import { writeFileAtomically } from '../../apps/server/src/cli/writeFileAtomically';
import {
  exitWithError,
  OperatorError,
} from '../../apps/server/src/OperatorError';
import { DEMO_TARIFF } from '../ticketing/demoTariff';
import { describeDemoRegion } from './describeDemoRegion';
import { MAX_SCALE } from './geography/replicas';

async function writeDemoRegion(
  outputDirectory: string,
  options: { scale: number; startTime?: number },
) {
  const regionFile = resolve(outputDirectory, 'region.json');
  if (existsSync(outputDirectory) && readdirSync(outputDirectory).length > 0) {
    throw new OperatorError(
      `The output directory ${outputDirectory} is not empty`,
    );
  }
  const { regionConfig, generators } = describeDemoRegion({
    startTimeMs: options.startTime ?? Date.now(),
    scale: options.scale,
    hasTiles: true,
  });
  await mkdir(outputDirectory, { recursive: true });
  for (const [fileName, generateFile] of Object.entries(generators)) {
    await writeFileAtomically(
      join(outputDirectory, fileName),
      await generateFile(),
    );
  }
  await writeFileAtomically(
    regionFile,
    `${JSON.stringify({ ...regionConfig, tariff: DEMO_TARIFF }, null, 2)}\n`,
  );
  console.log(`Wrote ${regionFile}`);
}

new Command('npm run demo-region --')
  .description(
    'Write the demo region, with its tariff, as an operator would supply it',
  )
  .argument('<output-directory>', 'a new or empty directory')
  .option(
    '--scale <number>',
    'number of copies of the city and its towns',
    createIntegerParser(1, MAX_SCALE),
    1,
  )
  .option(
    '--start-time <instant>',
    'the timetable is valid around this instant (default: now)',
    parseInstantOption,
  )
  .action(writeDemoRegion)
  .parseAsync()
  .catch(exitWithError);
