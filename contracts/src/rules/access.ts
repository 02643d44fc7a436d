import type { Access } from "../routes/route";
import type { User } from "../schemas/account";

type Standing = Pick<User, "role" | "status" | "groupId">;
type AccessRefusal = "signedOut" | "blocked" | "awaitingApproval" | "notAllowed";

/** Why this user may not call a route of that level, or null if they may. */
export function accessRefusal(access: Access, user: Standing | undefined): AccessRefusal | null {
  if (access === "public") return null;
  if (!user) return "signedOut";
  if (user.status === "blocked") return "blocked";
  if (access === "account") return null;
  if (access === "advertiser") return user.role === "advertiser" ? null : "notAllowed";
  if (user.role === "advertiser" || !user.groupId) return "notAllowed";
  if (user.status === "pending") return "awaitingApproval";
  return access === "admin" && user.role !== "admin" ? "notAllowed" : null;
}
