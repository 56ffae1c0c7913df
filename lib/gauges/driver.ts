import type { SampleBatch } from '@/lib/measure/sampleBatch';

export type GaugeMessage =
  | { type: 'samples'; batch: SampleBatch }
  | { type: 'battery'; percent: number }
  | { type: 'firmware'; text: string }
  | { type: 'lowBattery' }
  | { type: 'unsupportedUnit' };

/** Reads one connection's packets. It never throws: what it cannot read gives null. */
export interface Decoder {
  decode(packet: DataView, arrivalMs: number): GaugeMessage | null;
  /** Names the query now open, for gauges whose replies do not. */
  expect?(query: number | null): void;
}

export interface Address {
  service: string;
  characteristic: string;
}

/** A gauge that is connected to. Commands are single bytes. */
export interface GattLink {
  type: 'gatt';
  namePrefix: string;
  data: Address;
  control: Address;
  start: number;
  stop: number;
  /** Commands that ask for firmware and battery. With none, the standard services are read. */
  queries: number[];
}

/** A gauge that puts its reading in every advertisement. */
export interface AdvertLink {
  type: 'advert';
  /** How its manufacturer data begins, company id included. */
  prefix: [number, number, ...number[]];
}

export interface GaugeDriver {
  kind: string;
  label: string;
  /** What the decoder was checked against. */
  confirmedBy: 'captures' | 'oneCapture' | 'description';
  /** The most it is known to send. The real rate is measured once connected. */
  nominalHz: number;
  /** The size of one step of its reading. */
  stepKg: number;
  /** No sample for this long means that the link is lost. */
  silenceMs: number;
  link: GattLink | AdvertLink;
  createDecoder(): Decoder;
}
