import { memo, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordingFor } from '@/components/athletes/RecordingFor';
import { DiscardButton } from '@/components/live/LiveControls';
import { DiskFullNotice } from '@/components/live/LiveNotices';
import { ShareResult } from '@/components/tests/ShareResult';
import { Button } from '@/components/ui/Button';
import { Activity } from '@/components/ui/icons';
import { Footer, Page, Screen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/states';
import { useFormat } from '@/lib/hooks/useSignedIn';
import { REP_FORCE_KG } from '@/lib/measure/repDetector';
import { bundleOf, rescore } from '@/lib/training/session';
import { discardRun } from '@/stores/live/recording';
import { reviseDraft, saveRun } from '@/stores/live/review';
import { type Run, useLive } from '@/stores/live/state';
import { BLANK_REVIEW, type Review } from '@/types/draft';

import { NotesCard } from './NotesCard';
import { SessionFacts } from './SessionFacts';
import { SessionView } from './SessionView';

function revise(change: Partial<Review>): void {
  reviseDraft(({ review }) => ({ review: { ...review, ...change } }));
}

/** Typing a note redraws none of this. */
const Results = memo(SessionView);

export function SummaryScreen({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const saving = useLive((state) => state.saving);
  const { recorder } = run.pacer;
  const { start, review, athleteName } = run.draft;
  const { corrections, confirmedMaxKg } = review;
  const measured = useMemo(() => bundleOf(start, recorder, BLANK_REVIEW), [start, recorder]);
  const bundle = useMemo(
    () => rescore({ ...measured.session, corrections, confirmedMaxKg }, measured),
    [measured, corrections, confirmedMaxKg],
  );

  if (bundle.reps.length === 0) {
    return (
      <Screen title={t('summary.title')}>
        <Empty
          icon={Activity}
          title={t('summary.noRepsTitle')}
          text={t('summary.noRepsText', { load: format.value(REP_FORCE_KG) })}
          action={{ label: t('common.close'), onPress: discardRun }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('summary.title')} action={<DiscardButton />}>
      <RecordingFor name={athleteName} />
      <Page>
        <SessionFacts session={bundle.session} />
        <Results bundle={bundle} onRescore={revise} />
        <NotesCard notes={review} onChange={revise} />
        {start.testType && <ShareResult tests={[bundle]} />}
      </Page>
      <Footer>
        <DiskFullNotice />
        <Button large label={t('common.save')} busy={saving} onPress={saveRun} />
      </Footer>
    </Screen>
  );
}
