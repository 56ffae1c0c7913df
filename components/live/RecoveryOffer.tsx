import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { dateLabel, exerciseLabel, joinFacts } from '@/lib/format/labels';
import { queryClient, queryKeys } from '@/lib/hooks/queries';
import { useSignedIn } from '@/lib/hooks/useSignedIn';
import { findUnsavedRun, recoverRun } from '@/stores/live/review';
import { useLive } from '@/stores/live/state';

/** Offers, once a start, a session that a crash or a reload left unsaved. */
export function RecoveryOffer(): ReactNode {
  const { t } = useTranslation();
  const { store } = useSignedIn();
  const { data: run } = useQuery({ queryKey: queryKeys.unsavedRun, queryFn: () => findUnsavedRun(store) });
  const busy = useLive((state) => state.run !== null);
  if (!run || busy) return null;

  const close = (): void => void queryClient.setQueryData(queryKeys.unsavedRun, null);
  const recover = (): void => {
    close();
    recoverRun(run);
    router.push('/live');
  };
  const { start, athleteName } = run.draft;
  const facts = joinFacts(
    athleteName,
    exerciseLabel(start),
    t('live.reps', { count: run.pacer.recorder.reps.length }),
    dateLabel(start.startedAt, 'moment'),
  );
  const actions: ButtonProps[] = [
    { label: t('live.recover'), onPress: recover },
    { label: t('live.later'), kind: 'outline', onPress: close },
  ];
  return (
    <Dialog
      title={t('live.recoverTitle')}
      text={t('live.recoverText', { facts })}
      actions={actions}
      onDismiss={close}
    />
  );
}
