export { ProfileSetupScreen as default } from '@/components/account/onboarding';
