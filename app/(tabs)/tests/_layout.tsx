export { TestsTabs as default } from '@/components/shell/SubTabs';
