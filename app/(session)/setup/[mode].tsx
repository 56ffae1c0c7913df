import { forAthlete } from '@/components/athletes/forAthlete';
import { ModeSetupScreen } from '@/components/setup/ModeSetupScreen';

export default forAthlete(ModeSetupScreen);
