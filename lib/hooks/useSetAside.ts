import { useQuery } from '@tanstack/react-query';

import { queryKeys } from './queries';
import { useSignedIn } from './useSignedIn';

/** Records that could not be read, as they were found, by their key. */
export function useSetAside(): Record<string, string | null> {
  const { store } = useSignedIn();
  return useQuery({ queryKey: queryKeys.setAside, queryFn: () => store.entries.aside() }).data ?? {};
}
