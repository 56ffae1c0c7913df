export { RoleScreen as default } from '@/components/account/onboarding';
