import { range } from 'es-toolkit';

import { SimulatedClimber } from '@/lib/bluetooth/simulatedClimber';
import { EXERCISES, plannedReps } from '@/lib/training/exercises';
import { Pacer } from '@/lib/training/pacer';
import { estimatedLengthS, routineFor } from '@/lib/training/routine';
import { batchOf, pulls, rest, sampled } from '@/tests/support/force';
import { seededRandom } from '@/tests/support/lifelike';
import { startOf } from '@/tests/support/sessions';

function guideAfter(exercise, fields, moves) {
  const pacer = new Pacer(routineFor(startOf(exercise, fields)));
  pacer.recorder.push(batchOf(sampled([...rest(1), ...moves])));
  return pacer.guide(pacer.recorder.trace.lastMs);
}

test.each([
  [
    'one hand rests while the other pulls',
    'max',
    { hand: 'alternate' },
    [...rest(5, 40), ...rest(5), ...rest(5, 40), ...rest(5.5)],
    { phase: 'rest', hand: 'left', attempt: 2, countdownS: 105 },
  ],
  ['a short pull starts no rest', 'max', {}, pulls([40], 0.2, 0.1), { phase: 'ready', attempt: 1 }],
  ['RFD counts down', 'rfd', {}, rest(4.5), { phase: 'ready', countdownS: 3 }],
  ['RFD cues the pull', 'rfd', {}, rest(7.5), { phase: 'pull' }],
  ['RFD cues release at 1.5 s', 'rfd', {}, [...rest(8), ...rest(1.6, 40)], { phase: 'release' }],
  ['the beat works for 7 s', 'criticalForce', {}, rest(2.5, 40), { phase: 'pull', countdownS: 5 }],
  [
    'the beat rests for 3 s',
    'criticalForce',
    {},
    [...rest(7, 40), ...rest(1.5)],
    { phase: 'rest', countdownS: 2, attempt: 2 },
  ],
  [
    'the beat waits for nobody',
    'criticalForce',
    {},
    [...rest(7, 40), ...rest(3.5)],
    { phase: 'pull', attempts: 24 },
  ],
  [
    'a lost hold cues release',
    'hold80',
    { thresholdKg: { left: 30 } },
    [...rest(5, 31), ...rest(1.2, 25)],
    { phase: 'release' },
  ],
])('%s', (_, exercise, fields, moves, expected) => {
  expect(guideAfter(exercise, fields, moves)).toMatchObject(expected);
});

test.each(Object.keys(EXERCISES))(
  'a climber who only follows the cues finishes %s in about the estimated time',
  (exercise) => {
    const loadKg = EXERCISES[exercise].pullS ? null : 28;
    const start = startOf(exercise, {
      hand: 'alternate',
      thresholdKg: loadKg && { left: loadKg, right: loadKg },
    });
    const pacer = new Pacer(routineFor(start));
    const climber = new SimulatedClimber(seededRandom(1));
    for (let ms = 0; !pacer.recorder.ended; ms += 100) {
      pacer.recorder.push(batchOf(range(ms, ms + 100, 10).map((at) => [at * 1000, climber.forceAt(at)])));
      const { phase, countdownS, hand } = pacer.guide(ms + 90);
      const pulling = phase === 'pull' || (phase === 'ready' && countdownS === null);
      climber.cue(pulling ? { hand, loadKg, effort: 1, explosive: EXERCISES[exercise].explosive } : null);
    }
    expect(pacer.recorder.reps.map(({ valid }) => valid)).toEqual(Array(plannedReps(start)).fill(true));
    expect(
      Math.abs(pacer.recorder.trace.lastMs / 1000 - estimatedLengthS(EXERCISES[exercise], start)),
    ).toBeLessThan(30);
  },
);
