import { Redirect, router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SafetyNotice } from '@/components/account/SafetyNotice';
import { ProfileEditor } from '@/components/profile/ProfileEditor';
import type { ProfileFacts } from '@/components/profile/ProfileFields';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { saveOrTell, toast } from '@/components/ui/Toasts';
import { Toggle } from '@/components/ui/Toggle';
import { createProfile } from '@/lib/db/edits';
import { useFormat, useIsCoach, useSignedIn } from '@/lib/hooks/useSignedIn';
import { managedIdPrefix } from '@/types/account';

export function NewAthleteScreen(): ReactNode {
  const { t } = useTranslation();
  const { units } = useFormat();
  const { uid, store } = useSignedIn();
  const isCoach = useIsCoach();
  const [id] = useState(() => managedIdPrefix(uid) + store.newId());
  const [accepted, setAccepted] = useState(false);
  if (!isCoach) return <Redirect href="/" />;

  async function save(facts: ProfileFacts): Promise<boolean> {
    if (!accepted) toast({ text: t('athletes.acceptNeeded') });
    return (
      accepted &&
      saveOrTell(() => createProfile(store, id, { ...facts, units, safetyAcceptedAt: Date.now() }))
    );
  }

  return (
    <Screen title={t('athletes.add')}>
      <ProfileEditor
        submitLabel={t('athletes.addSubmit')}
        onSave={save}
        onSaved={() => router.replace({ pathname: '/athlete', params: { athlete: id } })}
      >
        <Card>
          <SafetyNotice />
          <Toggle label={t('athletes.accepted')} value={accepted} onChange={setAccepted} />
        </Card>
      </ProfileEditor>
    </Screen>
  );
}
