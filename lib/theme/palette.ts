/** Every colour in the app, as HSL for light and then dark. Tailwind's classes and the charts both read it. */
export const PALETTE = {
  background: ['0, 0%, 100%', '240, 10%, 3.9%'],
  card: ['0, 0%, 100%', '240, 10%, 5.9%'],
  foreground: ['240, 10%, 3.9%', '0, 0%, 98%'],
  quiet: ['240, 3.8%, 42%', '240, 5%, 64.9%'],
  muted: ['240, 4.8%, 95.9%', '240, 3.7%, 18%'],
  border: ['240, 5.9%, 90%', '240, 3.7%, 25%'],
  field: ['240, 5%, 78%', '240, 3.7%, 34%'],
  scrim: ['240, 10%, 3.9%', '0, 0%, 0%'],
  accent: ['262, 84%, 58%', '261, 90%, 70%'],
  'accent-soft': ['262, 84%, 97%', '262, 45%, 13%'],
  primary: ['262, 84%, 58%', '262, 84%, 58%'],
  'on-fill': ['0, 0%, 100%', '0, 0%, 100%'],
  success: ['142, 71%, 27%', '142, 71%, 45%'],
  warning: ['28, 92%, 30%', '38, 92%, 56%'],
  'warning-soft': ['42, 96%, 91%', '36, 60%, 11%'],
  danger: ['0, 72%, 45%', '0, 88%, 70%'],
  'danger-soft': ['0, 86%, 97%', '0, 45%, 12%'],
  'danger-fill': ['0, 72%, 48%', '0, 72%, 48%'],
  'hand-left': ['262, 84%, 58%', '261, 90%, 70%'],
  'hand-right': ['184, 90%, 27%', '178, 65%, 48%'],
  'hand-both': ['24, 90%, 40%', '30, 92%, 58%'],
  'phase-ready': ['217, 80%, 45%', '217, 80%, 42%'],
  'phase-pull': ['145, 75%, 27%', '145, 75%, 26%'],
  'phase-release': ['14, 86%, 42%', '14, 86%, 40%'],
  'phase-rest': ['262, 62%, 44%', '262, 58%, 42%'],
  'phase-switch': ['324, 76%, 42%', '324, 76%, 39%'],
  'phase-paused': ['240, 5%, 34%', '240, 5%, 28%'],
} as const;

export type Tone = keyof typeof PALETTE;

export function colorOf(tone: Tone, dark: boolean): string {
  return `hsl(${PALETTE[tone][dark ? 1 : 0]})`;
}

/** A phone picks a bundled font's weight by family, so each weight is its own. */
export const FONTS = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_700Bold',
} as const;
