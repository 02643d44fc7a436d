import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { servicesAtom } from "../../atoms/services-atoms";
import { i18n } from "../../i18n";
import { clearSystemAlerts, enableSystemAlerts, onSystemAlertTap } from "../../services/push/system-alerts";
import { useNavigate } from "../routing/use-navigate";
import { useMay } from "../session/use-user";
import { NOTICE_KINDS } from "./notice-kinds";

/** Lets a member's phone alert while the app is closed, and opens what a tapped alert is about. */
export function useSystemAlerts(): void {
  const { push } = useAtomValue(servicesAtom);
  const navigate = useNavigate();
  const isMember = useMay("member");

  useEffect(() => {
    if (!isMember) return;
    enableSystemAlerts(i18n.t("notices.title")).then(
      (token) => token && void push.register(token),
      ({ message }: Error) => console.info(`The system's alerts could not be set up: ${message}`),
    );
    // The group's headlines must not outlast a sign-out.
    return () => void clearSystemAlerts();
  }, [isMember, push]);

  useEffect(() => {
    if (isMember) return onSystemAlertTap(({ kind, targetId }) => NOTICE_KINDS[kind].open(navigate, targetId));
  }, [isMember, navigate]);
}
