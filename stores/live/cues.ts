import { cueDemoClimber } from '@/lib/bluetooth/simulated';
import type { PullCue } from '@/lib/bluetooth/simulatedClimber';
import { thresholdFor } from '@/lib/measure/protocol';
import { giveSignal, loadSounds, type Signal } from '@/lib/platform/signals';
import { exerciseOf } from '@/lib/training/exercises';
import { COUNTDOWN_S } from '@/lib/training/pacer';
import { useConnection } from '@/stores/connection';
import { useSettings } from '@/stores/settings';

import { type LiveState, useLive } from './state';

function signalFor({ run, guidance: now, held }: LiveState, { guidance: before }: LiveState): Signal | null {
  if (!now) return run && before ? 'done' : null;
  if (now.phase !== before?.phase) return now.phase === 'paused' && !held ? 'alert' : now.phase;
  if ((now.sagging && !before.sagging) || (now.offZero && !before.offZero)) return 'alert';
  const counting = now.countdownS !== null && now.countdownS <= COUNTDOWN_S && now.phase !== 'pull';
  return counting && now.countdownS !== before.countdownS ? 'tick' : null;
}

function pullCueFor({ run, guidance }: LiveState): PullCue | null {
  if (!run || !guidance) return null;
  const { phase, hand, attempt, countdownS } = guidance;
  const unhurried = phase === 'ready' && countdownS === null;
  if (phase !== 'pull' && !unhurried) return null;
  const { routine } = run.pacer;
  return {
    hand,
    unhurried,
    loadKg: thresholdFor(routine, hand),
    effort: routine.efforts?.[attempt - 1] ?? 1,
    explosive: !routine.efforts && Boolean(exerciseOf(run.draft.start).explosive),
  };
}

/** Passes each change of guidance to the athlete's ears and hands, and to the demo's climber. */
export function relayCues(): void {
  useConnection.subscribe(({ status }) => status === 'connected' && loadSounds());
  useLive.subscribe((now, before) => {
    if (now.guidance === before.guidance) return;
    const signal = signalFor(now, before);
    if (signal) giveSignal(signal, useSettings.getState().sound);
    cueDemoClimber(pullCueFor(now));
  });
}
