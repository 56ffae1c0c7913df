import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { classes } from './classes';

const look = cva('font-regular text-foreground', {
  variants: {
    kind: {
      figure: 'font-heavy text-3xl',
      title: 'font-heavy text-2xl',
      heading: 'font-strong text-xl',
      cardTitle: 'font-strong text-lg',
      strong: 'font-strong text-base',
      body: 'text-base',
      label: 'font-strong text-sm',
      quiet: 'text-sm text-quiet',
      caption: 'text-xs text-quiet',
    },
  },
  defaultVariants: { kind: 'body' },
});

/** How far text in a row of narrow columns may grow with the reader's text size. */
export const DENSE = 1.15;

export const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export function Text({ kind, className, style, ...props }: TextProps & VariantProps<typeof look>): ReactNode {
  // Inter's tabular set also widens hyphens and spaces, so it is kept for figures.
  const text = String(props.children);
  const digits = /\d/.test(text) && !text.includes('-') ? TABULAR : null;
  return <NativeText className={classes(look({ kind }), className)} style={[digits, style]} {...props} />;
}
