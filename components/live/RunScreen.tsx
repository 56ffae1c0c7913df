import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { SummaryScreen } from '@/components/session/SummaryScreen';
import { Frame } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/states';
import { useSignedIn } from '@/lib/hooks/useSignedIn';
import { isWarmUp, type LiveState, useLive } from '@/stores/live/state';

import { LiveScreen } from './LiveScreen';

/** Where a session that is over is found, or where the next one starts. */
function leaveFor(outcome: LiveState['outcome'], uid: string): void {
  if (!outcome) return router.dismissTo('/');
  const {
    start: { athleteId: athlete, assessmentId: id, testType, startedAt: at },
    saved,
  } = outcome;
  if (id && (saved || testType !== 'maxPull'))
    router.replace({ pathname: '/assessment/[id]', params: { id, at, athlete } });
  else if (athlete !== uid) router.dismissTo('/coach/athletes');
  else if (!saved) router.dismissTo('/');
  else router.dismissTo(testType ? '/tests/benchmarks' : '/history');
}

/** Live while recording, then Summary until the session is saved or discarded. */
export function RunScreen(): ReactNode {
  const { uid } = useSignedIn();
  const run = useLive((state) => state.run);
  const recording = useLive(({ guidance }) => guidance !== null);
  const over = run === null;
  useFocusEffect(
    useCallback(() => {
      if (over) leaveFor(useLive.getState().outcome, uid);
    }, [over, uid]),
  );
  if (!run)
    return (
      <Frame>
        <Loading />
      </Frame>
    );
  return recording ? (
    <LiveScreen key={`${run.draft.start.id} ${isWarmUp(run)}`} run={run} />
  ) : (
    <SummaryScreen run={run} />
  );
}
