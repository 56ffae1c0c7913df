import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LowBatteryNotice } from '@/components/device/notices';
import { TareButton } from '@/components/device/TareButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useForce } from '@/lib/hooks/useForce';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { OVERLOAD_KG } from '@/lib/measure/measureRep';
import { useConnection } from '@/stores/connection';
import { useLive } from '@/stores/live/state';

import { useGuidance } from './useGuidance';

export function DiskFullNotice(): ReactNode {
  const { t } = useTranslation();
  const failed = useLive(({ writeFailed }) => writeFailed);
  return failed && <Notice tone="danger" title={t('live.diskFull.title')} text={t('live.diskFull.text')} />;
}

export function LiveNotices(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { status, retryLeftS } = useConnection();
  const overloaded = useForce((kg) => kg > OVERLOAD_KG);
  const { offZero } = useGuidance('offZero');
  return (
    <View className="gap-2">
      {overloaded && (
        <Notice
          tone="danger"
          title={t('live.overload.title')}
          text={t('live.overload.text', { load: format.value(OVERLOAD_KG) })}
        />
      )}
      {status === 'reconnecting' && (
        <Notice title={t('live.lostTitle')} text={t('device.retrying', { seconds: retryLeftS })} />
      )}
      {status === 'idle' && (
        <Notice text={t('device.status.idle')}>
          <Button label={t('setup.connect')} onPress={() => router.push('/device')} />
        </Notice>
      )}
      {offZero && (
        <Notice title={t('live.offZero.title')} text={t('live.offZero.text')}>
          <TareButton />
        </Notice>
      )}
      <DiskFullNotice />
      <LowBatteryNotice />
    </View>
  );
}
