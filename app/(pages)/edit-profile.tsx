import { forAthlete } from '@/components/athletes/forAthlete';
import { EditProfileScreen } from '@/components/profile/EditProfileScreen';

export default forAthlete(EditProfileScreen);
