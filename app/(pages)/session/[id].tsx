import { forAthlete } from '@/components/athletes/forAthlete';
import { SessionDetailScreen } from '@/components/session/SessionDetailScreen';

export default forAthlete(SessionDetailScreen);
