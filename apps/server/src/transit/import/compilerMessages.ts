import type { ImportSummary } from './ImportSummary';

export interface CompiledSnapshot {
  bytes: Buffer;
  summary: ImportSummary;
  peakMemoryMib: number;
}

/** What the compiler process sends after it has received its `ImportSources`. */
export type CompilerMessage =
  | { type: 'progress' | 'refusal'; text: string }
  | { type: 'result'; result: CompiledSnapshot };
