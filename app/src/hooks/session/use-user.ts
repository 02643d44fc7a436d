import type { Access } from "@waidkreis/contracts/routes/route";
import { accessRefusal } from "@waidkreis/contracts/rules/access";
import type { User } from "@waidkreis/contracts/schemas/account";
import type { Group } from "@waidkreis/contracts/schemas/groups";
import { createContext, use } from "react";

/** Provided above the screens, so that they are gone before the user is. */
export const UserContext = createContext<User | undefined>(undefined);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error("This screen needs a signed-in user.");
  return user;
}

export function useGroup(): Group {
  const { group } = useUser();
  if (!group) throw new Error("This screen needs a group.");
  return group;
}

export function useMay(access: Access): boolean {
  return !accessRefusal(access, use(UserContext));
}
