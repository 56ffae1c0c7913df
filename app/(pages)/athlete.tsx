import { AthleteOverview } from '@/components/athletes/AthleteOverview';
import { forAthlete } from '@/components/athletes/forAthlete';

export default forAthlete(AthleteOverview);
