// Without a push vendor nothing reaches a closed page, so a browser has the banner and the e-mails only.

export function defineBackgroundCheck(): void {}

export async function enableSystemAlerts(): Promise<undefined> {}

export async function systemAlertsBlocked(): Promise<boolean> {
  return false;
}

export async function raiseSystemAlert(): Promise<void> {}

export async function clearSystemAlerts(): Promise<void> {}

export function onSystemAlertTap(): () => void {
  return () => undefined;
}
