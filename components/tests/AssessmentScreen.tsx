import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AthleteProps } from '@/components/athletes/forAthlete';
import { RecordingFor } from '@/components/athletes/RecordingFor';
import { useRescorer } from '@/components/session/rescoring';
import { SessionGone } from '@/components/session/SessionDetailScreen';
import { Button } from '@/components/ui/Button';
import { Footer, Page, Screen } from '@/components/ui/Screen';
import { Loaded } from '@/components/ui/states';
import { exerciseLabel } from '@/lib/format/labels';
import { useProfile } from '@/lib/hooks/useAthlete';
import { useAssessment } from '@/lib/hooks/useSessions';
import { useSignedIn } from '@/lib/hooks/useSignedIn';

import { ShareResult } from './ShareResult';
import { TestResult } from './TestResult';

export function AssessmentScreen({ athleteId }: AthleteProps): ReactNode {
  const { t } = useTranslation();
  const { id, at } = useLocalSearchParams<{ id: string; at: string }>();
  const own = useSignedIn().uid === athleteId;
  const profile = useProfile(athleteId).data;
  const rescorerOf = useRescorer();
  return (
    <Screen title={t('common.exercises.assessment')}>
      {!own && <RecordingFor name={profile?.name} />}
      <Loaded query={useAssessment(athleteId, id, Number(at))}>
        {(parts) => (
          <Page>
            {parts.map((part) => (
              <TestResult
                key={part.session.id}
                title={exerciseLabel(part.session)}
                bundle={part}
                onRescore={rescorerOf(part)}
              />
            ))}
            {parts.length > 0 ? <ShareResult tests={parts} /> : <SessionGone />}
          </Page>
        )}
      </Loaded>
      <Footer>
        <Button
          large
          label={t('common.done')}
          onPress={() => router.dismissTo(own ? '/tests/benchmarks' : '/coach/athletes')}
        />
      </Footer>
    </Screen>
  );
}
