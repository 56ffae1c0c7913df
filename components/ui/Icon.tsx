import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/useColors';

interface IconProps {
  of: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function Icon({ of: Glyph, tone = 'foreground', size = 20 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useColors()(tone)} size={size} />
    </View>
  );
}

export function IconTile({ of }: Pick<IconProps, 'of'>): ReactNode {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-lg bg-accent-soft">
      <Icon of={of} tone="accent" size={22} />
    </View>
  );
}
