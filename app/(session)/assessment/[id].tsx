import { forAthlete } from '@/components/athletes/forAthlete';
import { AssessmentScreen } from '@/components/tests/AssessmentScreen';

export default forAthlete(AssessmentScreen);
