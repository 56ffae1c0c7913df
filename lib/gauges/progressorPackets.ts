import { viewOf } from './bytes';
import { HEADER_BYTES, PACKET, RECORD_BYTES } from './progressor';

/** A Progressor's own timing: 15 records a packet, 11.61 ms apart, and one step missed between packets. */
const RECORDS_PER_PACKET = 15;
export const STEP_US = 11_610;
export const PACKET_US = (RECORDS_PER_PACKET + 1) * STEP_US;

interface WeightRecord {
  kg: number;
  us: number;
}

export function weightsPacket(records: WeightRecord[]): DataView {
  const packet = new DataView(new ArrayBuffer(HEADER_BYTES + records.length * RECORD_BYTES));
  packet.setUint8(0, PACKET.weights);
  packet.setUint8(1, records.length * RECORD_BYTES);
  records.forEach(({ kg, us }, i) => {
    packet.setFloat32(HEADER_BYTES + i * RECORD_BYTES, kg, true);
    packet.setUint32(HEADER_BYTES + i * RECORD_BYTES + 4, us, true);
  });
  return packet;
}

/** The packet that a Progressor sends for the time from `startUs`, under a given force. */
export function packetFrom(startUs: number, kgAt: (ms: number) => number): DataView {
  const stamps = Array.from({ length: RECORDS_PER_PACKET }, (_, i) => startUs + i * STEP_US);
  return weightsPacket(stamps.map((us) => ({ us, kg: kgAt(us / 1000) })));
}

export function replyPacket(payload: Uint8Array): DataView {
  return viewOf(Uint8Array.of(PACKET.reply, payload.length, ...payload));
}
