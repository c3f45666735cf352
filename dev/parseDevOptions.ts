import { Command } from 'commander';
import {
  createIntegerParser,
  parseInstantOption,
} from '../apps/server/src/cli/optionParsers';

const MAX_API_PORT = 65_533;

interface DevOptions {
  region?: string;
  startTime?: number;
  port: number;
  apiOnly?: boolean;
}

export function parseDevOptions(): DevOptions {
  return new Command('npm run dev --')
    .option(
      '--region <file>',
      'region file (default: the generated demo region)',
    )
    .option(
      '--start-time <instant>',
      "start the server's clock at this instant",
      parseInstantOption,
    )
    .option(
      '--port <number>',
      'API port; the fakes and the preview use the next two',
      createIntegerParser(1, MAX_API_PORT),
      3000,
    )
    .option('--api-only', 'skip the preview')
    .parse()
    .opts<DevOptions>();
}
