import { forAthlete } from '@/components/athletes/forAthlete';
import { TrendScreen } from '@/components/tests/TrendScreen';

export default forAthlete(TrendScreen);
