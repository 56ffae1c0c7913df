export { UploadsScreen as default } from '@/components/sync/UploadsScreen';
