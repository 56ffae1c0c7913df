export { HistoryTabs as default } from '@/components/shell/SubTabs';
