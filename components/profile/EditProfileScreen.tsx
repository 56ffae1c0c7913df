import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AthleteProps } from '@/components/athletes/forAthlete';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Dialog';
import { Trash } from '@/components/ui/icons';
import { goBack, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { saveOrTell } from '@/components/ui/Toasts';
import { deleteAthlete, updateProfile } from '@/lib/db/edits';
import { useProfile } from '@/lib/hooks/useAthlete';
import { useSignedIn } from '@/lib/hooks/useSignedIn';
import { ownsAthlete } from '@/types/account';
import type { AthleteProfile } from '@/types/profile';

import { ExportButton } from './ExportButton';
import { ProfileEditor } from './ProfileEditor';
import type { ProfileFacts } from './ProfileFields';

function ManagedActions({ profile: { id, name } }: { profile: AthleteProfile }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSignedIn();

  async function remove(): Promise<void> {
    await deleteAthlete(store, id);
    router.dismissTo('/coach/athletes');
  }

  return (
    <View className="mt-2 gap-3 border-t border-border pt-6">
      <ExportButton athleteId={id} />
      <Confirm
        title={t('athletes.deleteTitle', { name })}
        text={t('athletes.deleteText')}
        confirmLabel={t('common.delete')}
        onConfirm={() => saveOrTell(remove)}
      >
        {(ask) => <Button kind="quietDestructive" icon={Trash} label={t('athletes.delete')} onPress={ask} />}
      </Confirm>
    </View>
  );
}

export function EditProfileScreen({ athleteId }: AthleteProps): ReactNode {
  const { t } = useTranslation();
  const { uid, store } = useSignedIn();
  const query = useProfile(athleteId);
  if (!ownsAthlete(uid, athleteId)) return <Redirect href="/" />;

  const save = async (changed: Partial<ProfileFacts>): Promise<boolean> =>
    Object.keys(changed).length === 0 || saveOrTell(() => updateProfile(store, athleteId, changed));
  return (
    <Screen title={t(athleteId === uid ? 'profile.edit' : 'athletes.edit')}>
      <Loaded query={query}>
        {(profile) =>
          profile && (
            <ProfileEditor
              profile={profile}
              submitLabel={t('common.save')}
              onSave={(_, changed) => save(changed)}
              onSaved={goBack}
            >
              {athleteId !== uid && <ManagedActions profile={profile} />}
            </ProfileEditor>
          )
        }
      </Loaded>
    </Screen>
  );
}
