import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { CloudCheck, Smartphone } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import type { ListedSession } from '@/types/session';

export function SyncMark({ status }: Pick<ListedSession, 'status'>): ReactNode {
  const { t } = useTranslation();
  const pending = status === 'syncPending';
  return (
    <View className="flex-row items-center gap-1">
      <Icon of={pending ? Smartphone : CloudCheck} tone={pending ? 'warning' : 'quiet'} size={16} />
      <Text kind="caption" className={pending ? 'text-warning' : undefined}>
        {t(`sync.status.${status}`)}
      </Text>
    </View>
  );
}
