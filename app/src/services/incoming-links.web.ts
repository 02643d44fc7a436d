export function onIncomingLink(listener: (url: string) => void): () => void {
  function report(url: string): void {
    listener(url);
    // A sign-in token must not stay in the address bar or the history.
    window.history.replaceState(window.history.state, "", window.location.pathname + window.location.search);
  }
  const changed = ({ newURL }: HashChangeEvent): void => report(newURL);
  report(window.location.href);
  window.addEventListener("hashchange", changed);
  return () => window.removeEventListener("hashchange", changed);
}
