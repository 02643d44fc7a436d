import { HOUR_MS } from "@waidkreis/contracts/rules/time";

/** Installs the service worker that keeps the app's files, and watches for a new release. */
export function keepAppOffline(onNewRelease: (reload: () => void) => void): void {
  // Browsers offer none on plain http, localhost aside.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;
  if (!workers) return;

  let controlled = Boolean(workers.controller);
  workers.addEventListener("controllerchange", () => {
    if (controlled) onNewRelease(() => window.location.reload());
    controlled = true;
  });

  // Without a connection this fails, and the next check tries again.
  const check = (): void =>
    void workers
      .register("/service-worker.js")
      .then((worker) => worker.update())
      .catch(() => undefined);
  check();
  setInterval(check, HOUR_MS);
  window.addEventListener("online", check);
  document.addEventListener("visibilitychange", () => document.hidden || check());
}
