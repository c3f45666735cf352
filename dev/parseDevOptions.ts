import { InstantSchema } from '@taktline/core';
import { Command, InvalidArgumentError } from 'commander';
import * as v from 'valibot';

const MAX_API_PORT = 65_533;

interface DevOptions {
  region?: string;
  startTime?: number;
  port: number;
  apiOnly?: boolean;
}

export function parseInstantOption(value: string): number {
  if (!v.is(InstantSchema, value)) {
    throw new InvalidArgumentError(
      'Expected an instant such as 2027-01-08T08:00:00+01:00.',
    );
  }
  return Date.parse(value);
}

function parsePortOption(value: string): number {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_API_PORT) {
    throw new InvalidArgumentError(
      `Expected an integer from 1 to ${MAX_API_PORT}.`,
    );
  }
  return port;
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
      parsePortOption,
      3000,
    )
    .option('--api-only', 'skip the preview')
    .parse()
    .opts<DevOptions>();
}
