import { createBatch } from '@/lib/measure/sampleBatch';
import { KG_PER_LB } from '@/lib/measure/units';

import { beginsWith } from './bytes';
import type { AdvertLink, Decoder, GaugeDriver } from './driver';

/** Other products use company id 0x0100 too, so the two bytes after it are part of the match. */
const PREFIX: AdvertLink['prefix'] = [0x00, 0x01, 0x02, 0x03];
const WEIGHT_AT = 12;
const UNIT_AT = 16;
const KG_PER_UNIT: Partial<Record<number, number>> = { 0: KG_PER_LB, 1: 1, 2: KG_PER_LB };
/** A heavy pull in lb sets the top bit, so only the very top of the range is negative. */
const NEGATIVE_FROM = 0xe000;
const CAPACITY_KG = 300;

function createDecoder(): Decoder {
  const batch = { ...createBatch(1), count: 1 };
  return {
    decode(packet, arrivalMs) {
      if (packet.byteLength <= UNIT_AT || !beginsWith(packet, PREFIX)) return null;
      const kgPerUnit = KG_PER_UNIT[packet.getUint8(UNIT_AT) & 0x0f];
      if (kgPerUnit === undefined) return { type: 'unsupportedUnit' };
      const raw = packet.getUint16(WEIGHT_AT);
      const kg = ((raw >= NEGATIVE_FROM ? raw - 0x10000 : raw) / 100) * kgPerUnit;
      if (kg > CAPACITY_KG) return null;
      batch.timeMs[0] = arrivalMs;
      batch.kg[0] = kg;
      return { type: 'samples', batch };
    },
  };
}

export const whC06: GaugeDriver = {
  kind: 'wh-c06',
  label: 'Weiheng WH-C06',
  confirmedBy: 'oneCapture',
  nominalHz: 10,
  stepKg: 0.1,
  silenceMs: 4000,
  link: { type: 'advert', prefix: PREFIX },
  createDecoder,
};
