export { InviteCodeScreen as default } from '@/components/athletes/InviteCodeScreen';
