import { noop } from 'es-toolkit/function';

import { saveSession } from '@/lib/db/edits';
import type { LocalStore } from '@/lib/db/localStore';
import { Pacer } from '@/lib/training/pacer';
import { routineFor } from '@/lib/training/routine';
import { bundleOf } from '@/lib/training/session';
import type { Draft } from '@/types/draft';
import type { SessionBundle } from '@/types/session';

import { isWarmUp, NO_RUN, type Run, useLive } from './state';

const { getState, setState } = useLive;

export async function writeDraft(): Promise<void> {
  const { run, saving } = getState();
  if (!run || saving || isWarmUp(run)) return;
  const writeFailed = await run.store.drafts.write(run.draft, run.pacer.recorder.trace).then(
    () => false,
    () => true,
  );
  if (getState().run?.pacer === run.pacer) setState({ writeFailed });
}

export function reviseDraft(change: (draft: Draft) => Partial<Draft>): void {
  setState(({ run }) => ({ run: run && { ...run, draft: { ...run.draft, ...change(run.draft) } } }));
  void writeDraft();
}

/** Null when it could not be written. The run then stays on screen. */
export async function storeRun({ draft, pacer, store }: Run): Promise<SessionBundle | null> {
  setState({ saving: true });
  try {
    const bundle = bundleOf(draft.start, pacer.recorder, draft.review);
    await saveSession(store, bundle);
    await store.drafts.remove(draft.start.id).catch(noop);
    return bundle;
  } catch {
    setState({ saving: false, writeFailed: true });
    return null;
  }
}

export function leaveRun({ draft: { start } }: Run, saved: boolean): void {
  setState({ ...NO_RUN, outcome: { start, saved } });
}

export async function saveRun(): Promise<void> {
  const { run, saving } = getState();
  if (run && !saving && (await storeRun(run))) leaveRun(run, true);
}

/** The first draft worth offering. Those with no rep, and those that were saved after all, are cleared. */
export async function findUnsavedRun(store: LocalStore): Promise<Run | null> {
  for (const draft of await store.drafts.list()) {
    const { start } = draft;
    if (start.id === getState().run?.draft.start.id) continue;
    const pacer = new Pacer(routineFor(start));
    if (!(await store.tables.sessions.get(start.id))) await store.drafts.replay(draft, pacer.recorder);
    if (pacer.recorder.reps.length > 0) return { draft, pacer, store };
    await store.drafts.remove(start.id);
  }
  return null;
}

export function recoverRun(run: Run): void {
  setState({ ...NO_RUN, run, reps: run.pacer.recorder.reps });
}
