import type { Address, GaugeDriver } from '@/lib/gauges/driver';
import type { Gauge } from '@/types/device';

export type GaugeProblem =
  | 'permissionRefused'
  | 'bluetoothOff'
  | 'locationOff'
  | 'unsupportedPhone'
  | 'unsupportedBrowser'
  | 'scanFailed'
  | 'nothingFound'
  | 'cannotConnect'
  | 'silent'
  | 'unsupportedUnit'
  | 'lost';

export class GaugeError extends Error {
  constructor(readonly problem: GaugeProblem) {
    super(problem);
  }
}

export function problemOf(error: unknown, otherwise: GaugeProblem): GaugeProblem {
  return error instanceof GaugeError ? error.problem : otherwise;
}

export interface FoundGauge extends Gauge {
  rssi: number | null;
}

export interface ChannelEvents {
  onPacket(packet: DataView): void;
  /** Not called for our own `close`. */
  onLost(): void;
}

/** An open line to one gauge. One that only advertises cannot be written to or read. */
export interface Channel {
  write?(address: Address, command: number): Promise<void>;
  read?(address: Address): Promise<DataView>;
  close(): Promise<void>;
}

export interface Transport {
  open(id: string, link: GaugeDriver['link'], events: ChannelEvents): Promise<Channel>;
}

export interface Radio extends Transport {
  /** Reports gauges until the search is over. A browser shows its own list and returns the one picked. */
  search(onFound: (gauge: FoundGauge) => void, signal: AbortSignal): Promise<Gauge | null>;
}

const standard = (short: string): string => `0000${short}-0000-1000-8000-00805f9b34fb`;
export const STANDARD_BATTERY: Address = { service: standard('180f'), characteristic: standard('2a19') };
export const STANDARD_FIRMWARE: Address = { service: standard('180a'), characteristic: standard('2a26') };
