import type { LucideIcon } from 'lucide-react-native';

import { Activity, CalendarDays, ClipboardList, Dumbbell, Gauge, Timer, Zap } from '@/components/ui/icons';
import type { ExerciseId } from '@/lib/training/exercises';

export const EXERCISE_ICONS: Record<ExerciseId | 'assessment', LucideIcon> = {
  max: Dumbbell,
  hold: Timer,
  speed: Gauge,
  power: Zap,
  coach: CalendarDays,
  maxPull: Dumbbell,
  hold80: Timer,
  rfd: Gauge,
  criticalForce: Activity,
  assessment: ClipboardList,
};
