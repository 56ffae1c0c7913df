import { forAthlete } from '@/components/athletes/forAthlete';
import { ProgressCharts } from '@/components/history/ProgressCharts';

export default forAthlete(ProgressCharts);
