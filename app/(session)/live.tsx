export { RunScreen as default } from '@/components/live/RunScreen';
