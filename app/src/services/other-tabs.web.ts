export function onChangeElsewhere(keyPrefix: string, listener: () => void): () => void {
  const changed = ({ key }: StorageEvent): void => void ((key ?? keyPrefix).startsWith(keyPrefix) && listener());
  window.addEventListener("storage", changed);
  return () => window.removeEventListener("storage", changed);
}
