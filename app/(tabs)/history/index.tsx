import { forAthlete } from '@/components/athletes/forAthlete';
import { SessionList } from '@/components/history/SessionList';

export default forAthlete(SessionList);
