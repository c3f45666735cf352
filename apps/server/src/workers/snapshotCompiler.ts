import { OperatorError } from '../OperatorError';
import type { CompilerMessage } from '../transit/import/compilerMessages';
import { compileSnapshot } from '../transit/import/compileSnapshot';
import { openGtfsZip } from '../transit/import/feed/openGtfsZip';
import type { ImportSources } from '../transit/import/ImportSources';
import { encodeSnapshot } from '../transit/snapshot/snapshotEncoding';

function sendMessage(message: CompilerMessage): void {
  process.send!(message);
}

process.on('disconnect', () => process.exit());
process.on('message', async (sources: ImportSources) => {
  try {
    const { snapshot, summary } = await compileSnapshot(
      await openGtfsZip(sources.gtfsZip),
      sources,
      text => sendMessage({ type: 'progress', text }),
    );
    const bytes = encodeSnapshot(snapshot);
    const peakMemoryMib = Math.round(process.resourceUsage().maxRSS / 1024);
    sendMessage({ type: 'result', result: { bytes, summary, peakMemoryMib } });
  } catch (error) {
    if (!(error instanceof OperatorError)) {
      throw error;
    }
    sendMessage({ type: 'refusal', text: error.message });
  }
});
