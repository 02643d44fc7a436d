import { DAY_MS } from "@waidkreis/contracts/rules/time";
import { readStored, writeStored } from "./storage";

/** A form's state while one of its fields waits for the camera or a picker. */
export interface FormBackup {
  screen: string;
  params?: object;
  values: object;
  fieldName: string;
  savedAt: number;
}

const getStorageKey = (userId: string): string => `form-backup:${userId}`;

export function saveFormBackup(userId: string, backup: Omit<FormBackup, "savedAt">): Promise<void> {
  return writeStored(getStorageKey(userId), { ...backup, savedAt: Date.now() });
}

export function deleteFormBackup(userId: string): Promise<void> {
  return writeStored(getStorageKey(userId), undefined);
}

/** Removes and returns the backup. It expires after a day, when the form's picked files are deleted. */
export async function takeFormBackup(userId: string): Promise<FormBackup | undefined> {
  const backup = await readStored<FormBackup>(getStorageKey(userId));
  if (!backup) return undefined;
  await deleteFormBackup(userId);
  return Date.now() - backup.savedAt < DAY_MS ? backup : undefined;
}
