export { CoachTabs as default } from '@/components/shell/SubTabs';
