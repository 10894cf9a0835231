export function watchConnection(listener: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const event of ['online', 'offline'])
    window.addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
