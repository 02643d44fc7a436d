import type { Stop } from "../stop";

export default [
  { name: "account-sign-in", as: "nobody", path: "/sign-in" },
  { name: "account-sign-in-link", as: "nobody", path: "/sign-in#token=unspent" },
  { name: "account-privacy", as: "nobody", path: "/legal/privacy" },
  { name: "account-welcome", as: "newcomer", path: "/join" },
  {
    name: "account-find-group",
    as: "newcomer",
    path: "/find-group",
    act: (page) => page.getByRole("searchbox").fill("Eichen"),
  },
  { name: "account-found-group", as: "newcomer", path: "/found-group" },
  { name: "account-business", as: "newcomer", path: "/business" },
  { name: "account-pending", as: "pending", path: "/news" },
  { name: "account-more", as: "admin", path: "/more" },
  { name: "account-outbox", as: "member", path: "/more/outbox" },
  { name: "account-settings", as: "member", path: "/more/settings" },
  { name: "account-rename", as: "member", path: "/more/settings/name" },
  { name: "account-delete", as: "admin", path: "/more/settings/delete-account" },
  { name: "account-group", as: "admin", path: "/more/settings/group" },
  { name: "members", as: "admin", path: "/more/members" },
  { name: "members-detail", as: "admin", path: async ({ member }) => `/more/members/${member.id}` },
  { name: "members-invite", as: "admin", path: "/more/invite" },
] satisfies Stop[];
