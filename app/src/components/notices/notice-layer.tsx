import type { ReactNode } from "react";
import { useLiveNotices } from "../../hooks/notices/use-live-notices";
import { useReadOnOpen } from "../../hooks/notices/use-read-on-open";
import { useSystemAlerts } from "../../hooks/notices/use-system-alerts";
import { useUser } from "../../hooks/session/use-user";
import { AlertBanner } from "./alert-banner";

function GroupNotices(): ReactNode {
  const { alert, dismiss } = useLiveNotices();
  useSystemAlerts();
  useReadOnOpen();
  return alert && <AlertBanner notice={alert} onDismiss={dismiss} />;
}

/** Lies above all screens. Only groups have notices. */
export function NoticeLayer(): ReactNode {
  return useUser().group && <GroupNotices />;
}
