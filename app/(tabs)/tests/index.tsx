import { forAthlete } from '@/components/athletes/forAthlete';
import { TakeTest } from '@/components/tests/TestLinks';

export default forAthlete(TakeTest);
