import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Dialog';
import { Trash } from '@/components/ui/icons';
import { discardRun, extendRest, holdRun, skipRest } from '@/stores/live/recording';
import { type Run, useLive } from '@/stores/live/state';

import { useGuidance } from './useGuidance';

const EXTRA_REST_S = 30;

export function ConfirmDiscard({ children }: { children: (ask: () => void) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Confirm
      title={t('live.discardTitle')}
      text={t('live.discardText')}
      confirmLabel={t('common.discard')}
      onConfirm={discardRun}
    >
      {children}
    </Confirm>
  );
}

export function DiscardButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDiscard>
      {(ask) => <IconButton icon={Trash} tone="danger" label={t('common.discard')} onPress={ask} />}
    </ConfirmDiscard>
  );
}

export function LiveControls({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const held = useLive((state) => state.held);
  const { phase } = useGuidance('phase');
  const canChangeRest = (phase === 'rest' || phase === 'switch') && !run.pacer.routine.beat;
  return (
    <View className="flex-row flex-wrap justify-end gap-1.5 border-t border-border py-2 pl-1 pr-3">
      <View className="grow items-start">
        <DiscardButton />
      </View>
      {canChangeRest && (
        <>
          <Button
            kind="outline"
            className="px-3"
            label={t('live.extend', { seconds: EXTRA_REST_S })}
            onPress={() => extendRest(EXTRA_REST_S)}
          />
          <Button kind="outline" className="px-3" label={t('live.skip')} onPress={skipRest} />
        </>
      )}
      <Button
        kind={held ? 'filled' : 'outline'}
        className="px-3"

        label={t(held ? 'live.resume' : 'live.pause')}
        onPress={() => holdRun(!held)}
      />
    </View>
  );
}
