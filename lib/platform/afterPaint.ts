/** Puts work behind the next frame, so that the readout is on screen before anything else a packet brings. */
export function afterPaint(work: () => void): void {
  requestAnimationFrame(() => setTimeout(work));
}
