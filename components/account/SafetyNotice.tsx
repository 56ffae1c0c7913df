import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/Icon';
import { Flame, Hand, HeartPulse } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';

const POINTS = [
  ['notMedical', HeartPulse],
  ['warmUp', Flame],
  ['stopOnPain', Hand],
] as const;

export function SafetyNotice(): ReactNode {
  const { t } = useTranslation();
  return POINTS.map(([point, icon]) => (
    <View key={point} className="flex-row gap-3">
      <IconTile of={icon} />
      <View className="flex-1">
        <Text kind="strong">{t(`account.safety.${point}.title`)}</Text>
        <Text kind="quiet">{t(`account.safety.${point}.body`)}</Text>
      </View>
    </View>
  ));
}
