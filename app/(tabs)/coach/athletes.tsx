export { AthletesList as default } from '@/components/athletes/AthletesList';
