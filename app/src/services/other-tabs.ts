/** A phone runs one copy of the app, so nothing else changes its storage. */
export function onChangeElsewhere(_keyPrefix: string, _listener: () => void): () => void {
  return () => undefined;
}
