import { create } from 'zustand';

import { radio } from '@/lib/bluetooth/radio';
import { type FoundGauge, type GaugeProblem, problemOf } from '@/lib/bluetooth/transport';
import type { Gauge } from '@/types/device';

import { connect } from './connection';

/** Signal strength changes with every advertisement, far too often to redraw for. */
const RSSI_STEP_DB = 6;

interface SearchState {
  searching: boolean;
  found: FoundGauge[];
  problem: GaugeProblem | null;
}

export const useSearch = create<SearchState>(() => ({ searching: false, found: [], problem: null }));

let running = new AbortController();

function list(gauge: FoundGauge): void {
  const { found } = useSearch.getState();
  const known = found.find(({ id }) => id === gauge.id);
  if (known && Math.abs((known.rssi ?? 0) - (gauge.rssi ?? 0)) < RSSI_STEP_DB) return;
  useSearch.setState({
    found: known ? found.map((each) => (each === known ? gauge : each)) : [...found, gauge],
  });
}

export function stopSearch(): void {
  running.abort();
  useSearch.setState({ searching: false, problem: null });
}

/** Ends the search too, so that its outcome is not reported over a gauge that has connected. */
export function chooseGauge(gauge: Gauge): Promise<void> {
  stopSearch();
  return connect(gauge);
}

export async function searchForGauges(): Promise<void> {
  running.abort();
  const { signal } = (running = new AbortController());
  useSearch.setState({ searching: true, found: [], problem: null });
  let problem: GaugeProblem | null = null;
  try {
    const picked = await radio.search(list, signal);
    if (picked) void connect(picked);
    else if (useSearch.getState().found.length === 0) problem = 'nothingFound';
  } catch (error) {
    problem = problemOf(error, 'scanFailed');
  }
  if (!signal.aborted) useSearch.setState({ searching: false, problem });
}
