import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { useEffect, useState } from "react";
import { updateSessionUser } from "../../atoms/session-atoms";
import type { Preload } from "../data/preload";
import { useRead } from "../data/use-read";
import { useLanguageSync } from "./use-language-sync";
import { useOnResume } from "./use-on-resume";
import { useMay, useUser } from "./use-user";

const AWAITING_APPROVAL_MS = 4_000;
const OTHERWISE_MS = 60_000;

/** Follows changes to the user's role and status, and keeps the offline copy of the group's data current. */
export function useSessionUpkeep(preloads: Preload[]): void {
  const user = useUser();
  const isMember = useMay("member");
  const [mountedAt] = useState(Date.now);
  const { data, updatedAt } = useRead(
    accountRoutes.me,
    {},
    { everyMs: user.group && user.status === "pending" ? AWAITING_APPROVAL_MS : OTHERWISE_MS },
  );

  useEffect(() => {
    // A cached answer may be older than the session's copy.
    if (data && updatedAt >= mountedAt) void updateSessionUser(data);
  }, [data, updatedAt, mountedAt]);

  useLanguageSync(updatedAt);

  useOnResume(() => {
    const { group } = user;
    if (isMember && group) void Promise.allSettled(preloads.flatMap((preload) => preload({ ...user, group })));
  });
}
