import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { percent } from '@/lib/format/numbers';
import type { Run } from '@/stores/live/state';

import { useGuidance } from './useGuidance';

export function WarmUpGuide({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const { attempt = 1 } = useGuidance('attempt');
  const effort = run.pacer.routine.efforts?.[attempt - 1] ?? 0;
  return (
    <View className="min-h-28 justify-center gap-1">
      <Text kind="title" className="text-center">
        {t('live.warmUpEffort', { percent: percent(100 * effort) })}
      </Text>
      <Text className="text-center text-quiet">{t('live.warmUpText')}</Text>
    </View>
  );
}
