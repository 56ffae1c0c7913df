import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useForce } from '@/lib/hooks/useForce';
import { useFormat } from '@/lib/hooks/useSignedIn';

/** The newest sample. Nothing around it redraws with the stream. */
export function ForceText({ bare, ...props }: ComponentProps<typeof Text> & { bare?: boolean }): ReactNode {
  const format = useFormat();
  return <Text {...props}>{useForce((kg) => (bare ? format.number(kg, 'kg') : format.value(kg)))}</Text>;
}
