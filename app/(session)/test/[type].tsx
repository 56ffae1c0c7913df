import { forAthlete } from '@/components/athletes/forAthlete';
import { TestScreen } from '@/components/tests/TestScreen';

export default forAthlete(TestScreen);
