/** NetInfo listens only for a change of connection type, which a browser may not report when it goes offline. */
export function watchOnline(listener: (online: boolean) => void): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
  listener(navigator.onLine);
  return () => watching.abort();
}
