import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { ABSENT } from '@/lib/format/numbers';
import { useForce } from '@/lib/hooks/useForce';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { useConnection } from '@/stores/connection';

/** The newest sample. Nothing around it redraws with the stream. */
export function ForceText({ bare, ...props }: ComponentProps<typeof Text> & { bare?: boolean }): ReactNode {
  const format = useFormat();
  const connected = useConnection(({ status }) => status === 'connected');
  const force = useForce((kg) => (bare ? format.number(kg, 'kg') : format.value(kg)));
  return <Text {...props}>{connected ? force : ABSENT}</Text>;
}
