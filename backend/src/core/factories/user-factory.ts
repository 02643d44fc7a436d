import { accessRefusal } from "@waidkreis/contracts/rules/access";
import type { User } from "@waidkreis/contracts/schemas/account";
import type { GroupRow, UserRow } from "../../infrastructure/schema/accounts";

/** An advertiser learns nothing of a group, and only admins get its invite code. */
export function userResponse(user: UserRow, group: GroupRow | null, mayFoundGroup: boolean): User {
  const { id, email, displayName, role, status, pushOptIns, mailAlerts, language } = user;
  const shown =
    group && role !== "advertiser"
      ? { ...group, inviteCode: accessRefusal("admin", user) ? null : group.inviteCode }
      : null;
  return {
    id,
    email,
    displayName,
    role,
    status,
    pushOptIns,
    mailAlerts,
    language,
    groupId: shown?.id ?? null,
    group: shown,
    mayFoundGroup,
  };
}
