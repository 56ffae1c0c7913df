export { SafetyScreen as default } from '@/components/account/onboarding';
