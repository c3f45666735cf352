import QuickLRU from 'quick-lru';
import type { TransferRules } from '../TransferRules';

/** The transfer time of every edge of one graph, for recently used options. */
export class EdgeSecondsCache {
  private readonly columns = new QuickLRU<string, Int32Array>({ maxSize: 4 });

  getEdgeSeconds(rules: TransferRules): Int32Array {
    const { walkSpeed, extraTransferSeconds, stepFree } = rules.options;
    const key = `${walkSpeed}/${extraTransferSeconds}/${stepFree}`;
    let edgeSeconds = this.columns.get(key);
    if (!edgeSeconds) {
      edgeSeconds = new Int32Array(rules.meters.length);
      for (let edge = 0; edge < edgeSeconds.length; edge++) {
        edgeSeconds[edge] = rules.getEdgeSeconds(edge);
      }
      this.columns.set(key, edgeSeconds);
    }
    return edgeSeconds;
  }
}
