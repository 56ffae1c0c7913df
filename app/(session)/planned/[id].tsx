export { PlannedScreen as default } from '@/components/plan/PlannedScreen';
