import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from './Card';
import { Icon, IconTile } from './Icon';
import { ChevronRight } from './icons';
import { Text } from './Text';

interface LinkRowProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  disabled?: boolean;
  onPress: () => unknown;
  children?: ReactNode;
}

export function LinkRow({ icon, title, detail, disabled, onPress, children }: LinkRowProps): ReactNode {
  return (
    <PressableCard onPress={() => onPress()} disabled={disabled} className="flex-row items-center">
      <IconTile of={icon} />
      <View className="flex-1 gap-0.5">
        <Text kind="strong" className={disabled ? 'text-quiet' : undefined}>
          {title}
        </Text>
        {detail ? <Text kind="quiet">{detail}</Text> : null}
        {children}
      </View>
      {!disabled && <Icon of={ChevronRight} tone="quiet" />}
    </PressableCard>
  );
}
