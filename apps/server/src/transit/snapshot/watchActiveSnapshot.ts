import type { HttpServer } from '../../http/HttpServer';
import type { ServerContext } from '../../ServerContext';
import type { SnapshotHolder } from './SnapshotHolder';

export async function watchActiveSnapshot(
  app: HttpServer,
  _context: ServerContext,
  snapshots: SnapshotHolder,
): Promise<void> {
  app.addHook('onClose', () => snapshots.releaseSnapshot());
}
