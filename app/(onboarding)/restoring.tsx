export { RestoringScreen as default } from '@/components/account/onboarding';
