import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { verifyBarcode } from '../../apps/server/src/tickets/verifyBarcode';
import type { Backend } from './Backend';

const wasmPath = createRequire(import.meta.url).resolve(
  'zxing-wasm/reader/zxing_reader.wasm',
);
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer },
});

/** Decodes the barcode from a screenshot and verifies it with the published files, as an inspector's scanner does. */
export async function scanBarcode(page: Page, backend: Backend) {
  const [barcode] = await readBarcodes(await page.screenshot(), {
    formats: ['Aztec'],
  });
  const revocations = await backend.callApi<{ ticketIds: string[] }>(
    '/inspection/revocations',
  );
  return verifyBarcode(barcode?.text ?? '', {
    publicKeySet: await backend.callApi('/inspection/keys'),
    revokedTicketIds: revocations.ticketIds,
    nowMs: await page.evaluate(() => Date.now()),
  });
}
