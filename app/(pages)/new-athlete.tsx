export { NewAthleteScreen as default } from '@/components/athletes/NewAthleteScreen';
