import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO } from '@/lib/theme/logo';
import { useColors } from '@/lib/theme/useColors';

export function Logo(): ReactNode {
  return (
    <View aria-hidden className="rounded-lg bg-primary">
      <Svg width={36} height={36} viewBox="0 0 100 100">
        <Path {...LOGO} fill="none" stroke={useColors()('on-fill')} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
