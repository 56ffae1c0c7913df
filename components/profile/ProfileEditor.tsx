import { pickBy } from 'es-toolkit';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Footer, Page } from '@/components/ui/Screen';
import { useFormat } from '@/lib/hooks/useSignedIn';
import type { AthleteProfile } from '@/types/profile';

import { type ProfileFacts, ProfileFields, useProfileForm } from './ProfileFields';

interface ProfileEditorProps {
  profile?: AthleteProfile;
  submitLabel: string;
  /** Says whether it was saved. */
  onSave: (facts: ProfileFacts, changed: Partial<ProfileFacts>) => Promise<boolean>;
  onSaved: () => void;
  children?: ReactNode;
}

/** A page of profile fields with its Save button. */
export function ProfileEditor({
  profile,
  submitLabel,
  onSave,
  onSaved,
  children,
}: ProfileEditorProps): ReactNode {
  const form = useProfileForm(profile);
  const { isDirty, isSubmitting, dirtyFields } = form.formState;
  const [saved, setSaved] = useState(false);
  const submit = form.handleSubmit(async (facts) =>
    setSaved(
      await onSave(
        facts,
        pickBy(facts, (_, field) => Boolean(dirtyFields[field])),
      ),
    ),
  );
  // Leaving waits for a render, in which the guard stands down.
  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);
  return (
    <>
      <Page>
        <ProfileFields form={form} units={useFormat().units} />
        {children}
      </Page>
      <Footer>
        <Button large label={submitLabel} busy={isSubmitting || saved} onPress={submit} />
      </Footer>
      <LeaveGuard active={isDirty && !saved} />
    </>
  );
}
