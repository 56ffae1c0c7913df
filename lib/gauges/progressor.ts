import { clamp } from 'es-toolkit/math';

import { createBatch } from '@/lib/measure/sampleBatch';

import { bytesOf, textOf } from './bytes';
import type { Decoder, GaugeDriver, GaugeMessage } from './driver';

const SERVICE = '7e4e1701-1ea6-40c9-9dcc-13d34ffead57';
export const COMMAND = { start: 0x65, stop: 0x66, firmware: 0x6b, battery: 0x6f } as const;
export const PACKET = { reply: 0, weights: 1, lowBattery: 4 } as const;
export const HEADER_BYTES = 2;
export const RECORD_BYTES = 8;

const NOMINAL_HZ = 80;
const CLOCK_WRAP_US = 2 ** 32;
const LONGEST_WRAP_STEP_US = 1e6;
const EMPTY_MV = 3300;
const FULL_MV = 4200;

function createDecoder(): Decoder {
  const batch = createBatch(Math.floor(0xff / RECORD_BYTES));
  const samples: GaugeMessage = { type: 'samples', batch };
  let openQuery: number | null = null;
  let lastStampUs = 0;
  let lastArrivalMs = 0;
  /** Added to the gauge's stamps, which wrap and restart, to keep time rising. */
  let shiftUs = 0;

  function stepAcrossReset(previousUs: number, stampUs: number, waitedMs: number): number {
    const wrappedUs = stampUs + CLOCK_WRAP_US - previousUs;
    return wrappedUs <= LONGEST_WRAP_STEP_US ? wrappedUs : Math.max(1e6 / NOMINAL_HZ, waitedMs * 1000);
  }

  function readWeights(packet: DataView, end: number, arrivalMs: number): GaugeMessage | null {
    const { timeMs, kg } = batch;
    const size = RECORD_BYTES;
    let previousUs = lastStampUs;
    let count = 0;
    for (let at = HEADER_BYTES; at + size <= end; at += size) {
      const weight = packet.getFloat32(at, true);
      // Number.isFinite, without the cost of a call on an engine that does not inline.
      if (weight - weight !== 0) continue;
      const stampUs = packet.getUint32(at + 4, true);
      if (stampUs < previousUs) {
        const waitedMs = count === 0 ? arrivalMs - lastArrivalMs : 0;
        shiftUs += previousUs - stampUs + stepAcrossReset(previousUs, stampUs, waitedMs);
      }
      previousUs = stampUs;
      timeMs[count] = (stampUs + shiftUs) / 1000;
      kg[count++] = weight;
    }
    lastStampUs = previousUs;
    lastArrivalMs = arrivalMs;
    batch.count = count;
    return count > 0 ? samples : null;
  }

  function readReply(packet: DataView, end: number): GaugeMessage | null {
    if (openQuery === COMMAND.firmware) {
      return { type: 'firmware', text: textOf(bytesOf(packet).subarray(HEADER_BYTES, end)) };
    }
    if (openQuery !== COMMAND.battery || end < HEADER_BYTES + 4) return null;
    const share = (packet.getUint32(HEADER_BYTES, true) - EMPTY_MV) / (FULL_MV - EMPTY_MV);
    return { type: 'battery', percent: Math.round(100 * clamp(share, 0, 1)) };
  }

  return {
    expect(query) {
      openQuery = query;
    },
    decode(packet, arrivalMs) {
      const { byteLength } = packet;
      if (byteLength < HEADER_BYTES) return null;
      const type = packet.getUint8(0);
      const end = Math.min(HEADER_BYTES + packet.getUint8(1), byteLength);
      if (type === PACKET.weights) return readWeights(packet, end, arrivalMs);
      if (type === PACKET.reply) return readReply(packet, end);
      return type === PACKET.lowBattery ? { type: 'lowBattery' } : null;
    },
  };
}

/** Also covers Crimpdeq and Hangman, which speak the same protocol under the same name. */
export const progressor: GaugeDriver = {
  kind: 'progressor',
  label: 'Tindeq Progressor',
  confirmedBy: 'captures',
  nominalHz: NOMINAL_HZ,
  stepKg: 0,
  silenceMs: 2000,
  link: {
    type: 'gatt',
    namePrefix: 'Progressor',
    data: { service: SERVICE, characteristic: '7e4e1702-1ea6-40c9-9dcc-13d34ffead57' },
    control: { service: SERVICE, characteristic: '7e4e1703-1ea6-40c9-9dcc-13d34ffead57' },
    start: COMMAND.start,
    stop: COMMAND.stop,
    queries: [COMMAND.firmware, COMMAND.battery],
  },
  createDecoder,
};
