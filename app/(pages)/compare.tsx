import { forAthlete } from '@/components/athletes/forAthlete';
import { CompareScreen } from '@/components/history/CompareScreen';

export default forAthlete(CompareScreen);
