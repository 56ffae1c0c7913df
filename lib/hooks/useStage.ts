import { useAccount } from '@/stores/account';
import { useSettings } from '@/stores/settings';

/** The steps of onboarding, each named as its route is. */
export const ONBOARDING = ['safety', 'sign-in', 'restoring', 'role', 'profile-setup'] as const;

/** Follows from what is stored, so a sign-up that was cut off goes on where it stopped. */
export function useStage(): (typeof ONBOARDING)[number] | 'ready' {
  const accepted = useSettings(({ safetyAcceptedAt }) => safetyAcceptedAt !== null);
  return useAccount(({ account, restored, role, units }) => {
    if (!accepted) return 'safety';
    if (!account) return 'sign-in';
    if (!restored) return 'restoring';
    if (!role) return 'role';
    return units ? 'ready' : 'profile-setup';
  });
}
