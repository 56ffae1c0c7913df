import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConnectionPill } from '@/components/device/ConnectionPill';
import { Text } from '@/components/ui/Text';

import { AccountDrawer } from './AccountDrawer';

export function AppHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-[60px] flex-row items-center border-b border-border pl-2.5 pr-3">
      <View className="min-w-12 flex-1 items-start">
        <AccountDrawer />
      </View>
      <Text kind="cardTitle" role="heading" maxFontSizeMultiplier={1.1} className="font-heavy tracking-tight">
        {t('common.appName')}
      </Text>
      <View className="min-w-28 flex-1 items-end">
        <ConnectionPill />
      </View>
    </View>
  );
}
