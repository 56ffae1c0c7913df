import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitsChoice } from '@/components/profile/Preferences';
import { ProfileFields, useProfileForm } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/Button';
import { User, Users } from '@/components/ui/icons';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { Loading } from '@/components/ui/states';
import { saveOrTell } from '@/components/ui/Toasts';
import { createProfile } from '@/lib/db/edits';
import { useSignedIn } from '@/lib/hooks/useSignedIn';
import { chooseRole, useAccount } from '@/stores/account';
import { changeSettings, useSettings } from '@/stores/settings';
import { ROLES } from '@/types/account';
import type { Units } from '@/types/profile';

import { SafetyNotice } from './SafetyNotice';
import { SignOutButton } from './SignOutButton';
import { Step } from './Step';

export function SafetyScreen(): ReactNode {
  const { t } = useTranslation();
  const accept = (): Promise<void> => changeSettings({ safetyAcceptedAt: Date.now() });
  return (
    <Step
      title={t('account.safety.title')}
      text={t('account.safety.tagline')}
      footer={<Button large label={t('account.safety.accept')} onPress={() => saveOrTell(accept)} />}
    >
      <SafetyNotice />
    </Step>
  );
}

export function RestoringScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncer } = useSignedIn();
  const { failure, running } = useAccount(({ sync }) => sync);
  return (
    <Step title={t('account.restoring.title')} text={t('account.restoring.text')} footer={<SignOutButton />}>
      {failure ? (
        <Notice text={t(`account.failures.${failure}`)}>
          <Button label={t('common.retry')} busy={running} onPress={() => syncer.sync()} />
        </Notice>
      ) : (
        <Loading />
      )}
    </Step>
  );
}

export function RoleScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useSignedIn();
  return (
    <Step title={t('account.role.title')} text={t('account.role.text')} footer={<SignOutButton />}>
      {ROLES.map((role) => (
        <LinkRow
          key={role}
          icon={role === 'coach' ? Users : User}
          title={t(`account.role.${role}.title`)}
          detail={t(`account.role.${role}.text`)}
          onPress={() => saveOrTell(() => chooseRole(account, role))}
        />
      ))}
    </Step>
  );
}

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useSignedIn();
  const acceptedAt = useSettings(({ safetyAcceptedAt }) => safetyAcceptedAt ?? 0);
  const [units, setUnits] = useState<Units>('kg');
  const form = useProfileForm();
  const submit = form.handleSubmit((facts) =>
    saveOrTell(() => createProfile(store, store.uid, { ...facts, units, safetyAcceptedAt: acceptedAt })),
  );
  return (
    <Step
      title={t('account.aboutYou')}
      text={t('account.aboutYouText')}
      footer={
        <Button large label={t('common.continue')} busy={form.formState.isSubmitting} onPress={submit} />
      }
    >
      <ProfileFields form={form} units={units}>
        <UnitsChoice value={units} onChange={setUnits} />
      </ProfileFields>
    </Step>
  );
}
