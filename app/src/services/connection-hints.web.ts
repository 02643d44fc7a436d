export function onConnectionHint(listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  const subscription = new AbortController();
  for (const event of ["online", "offline"]) window.addEventListener(event, report, { signal: subscription.signal });
  report();
  return () => subscription.abort();
}
