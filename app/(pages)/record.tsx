import { forAthlete } from '@/components/athletes/forAthlete';
import { RecordScreen } from '@/components/athletes/RecordScreen';

export default forAthlete(RecordScreen);
