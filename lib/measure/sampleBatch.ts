/**
 * Samples on their way from a gauge. The sender reuses the arrays, so a receiver copies what it keeps and
 * reads only the first `count` entries. Times rise, from any origin.
 */
export interface SampleBatch {
  count: number;
  timeMs: Float64Array;
  kg: Float64Array;
}

export function createBatch(capacity: number): SampleBatch {
  return { count: 0, timeMs: new Float64Array(capacity), kg: new Float64Array(capacity) };
}
