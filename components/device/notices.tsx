import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { GaugeProblem } from '@/lib/bluetooth/transport';
import { openSystemSettings } from '@/lib/platform/system';
import { useConnection } from '@/stores/connection';

export function ProblemNotice({ problem }: { problem: GaugeProblem }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice title={t(`device.problems.${problem}.title`)} text={t(`device.problems.${problem}.text`)}>
      {problem === 'permissionRefused' &&
        (openSystemSettings ? (
          <Button label={t('device.openSettings')} onPress={openSystemSettings} />
        ) : (
          <Text kind="label">{t('device.allowInBrowser')}</Text>
        ))}
    </Notice>
  );
}

export function LowBatteryNotice(): ReactNode {
  const { t } = useTranslation();
  const low = useConnection(({ lowBattery }) => lowBattery);
  return low && <Notice title={t('device.lowBattery.title')} text={t('device.lowBattery.text')} />;
}
