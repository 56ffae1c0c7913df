import { router } from 'expo-router';

import { handValuesLabel, joinFacts } from '@/lib/format/labels';
import { ABSENT, type Formatter } from '@/lib/format/numbers';
import { t } from '@/lib/i18n';
import type { PlanItem } from '@/types/plan';
import type { Setup } from '@/types/setup';

export function holdsLabel({ targetReps, targetDurationS }: Setup): string {
  return t('plan.prescription', { reps: targetReps, seconds: targetDurationS ?? ABSENT });
}

/** A planned session in the athlete's own numbers. */
export function prescriptionLabel(setup: Setup, format: Formatter): string {
  return joinFacts(holdsLabel(setup), handValuesLabel(setup.thresholdKg ?? {}, format));
}

export function openPlanned({ id }: PlanItem): void {
  router.push({ pathname: '/planned/[id]', params: { id } });
}
