import { strFromU8 } from 'fflate';

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function bytesOf(view: DataView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
}

export function beginsWith(view: DataView, prefix: number[]): boolean {
  return view.byteLength >= prefix.length && prefix.every((byte, i) => view.getUint8(i) === byte);
}

/** UTF-8 text up to the first zero byte. */
export function textOf(bytes: Uint8Array): string {
  return strFromU8(bytes).split('\0')[0]!;
}
