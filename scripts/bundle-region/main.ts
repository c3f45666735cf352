import { Command } from 'commander';
import {
  exitWithError,
  OperatorError,
} from '../../apps/server/src/OperatorError';
import { loadRegionConfig } from '../../apps/server/src/region/loadRegionConfig';
import { bundleDemoRegion } from './bundleDemoRegion';
import { bundleRegion, NATIVE_OUTPUT_DIRECTORY } from './bundleRegion';

async function bundleRequestedRegion({
  api,
  region,
  demo,
}: {
  api?: string;
  region?: string;
  demo?: boolean;
}) {
  if (demo && !api && !region) {
    return bundleDemoRegion(NATIVE_OUTPUT_DIRECTORY);
  }
  if (demo || !api || !region) {
    throw new OperatorError('Expected either --api and --region, or --demo');
  }
  const { tilesPath } = await loadRegionConfig(region);
  return bundleRegion({
    apiUrl: api.replace(/\/$/, ''),
    tilesPath,
    outputDirectory: NATIVE_OUTPUT_DIRECTORY,
  });
}

new Command('npm run bundle:region --')
  .description("Write the region's details and map files for the native builds")
  .option('--api <url>', "address of the region's running server")
  .option('--region <file>', 'region file, for its tilesPath')
  .option('--demo', 'bundle the demo region from a temporary server')
  .action(async options => {
    const { region, fileNames } = await bundleRequestedRegion(options);
    console.log(
      `Bundled ${region.name} into ${NATIVE_OUTPUT_DIRECTORY}:\n${fileNames.join('\n')}`,
    );
  })
  .parseAsync()
  .catch(exitWithError);
