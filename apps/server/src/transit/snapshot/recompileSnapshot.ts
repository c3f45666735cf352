import {
  runCompilerProcess,
  type CompilerContext,
} from '../import/runCompilerProcess';
import { runWithImportLock } from './runWithImportLock';
import {
  readCompiledSnapshot,
  readSources,
  writeCompiledSnapshot,
} from './snapshotFiles';
import type { SnapshotStore } from './snapshotModels';

/** Compiles the stored sources to this server's format version, unless another instance has done so. */
export function recompileSnapshot(
  store: SnapshotStore,
  snapshotId: number,
  context: CompilerContext,
): Promise<void> {
  return runWithImportLock(
    store,
    async lockedStore => {
      if (!(await readCompiledSnapshot(lockedStore, snapshotId))) {
        const { bytes } = await runCompilerProcess(
          await readSources(lockedStore, snapshotId),
          context,
        );
        await writeCompiledSnapshot(lockedStore, snapshotId, bytes);
      }
    },
    context.signal,
  );
}
