import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { postKind, type PostKind } from "@waidkreis/contracts/schemas/board";
import type { Stop } from "../stop";

function newest(kind: PostKind, pathOf = (id?: string): string => `/board/entries/${id}`): Stop["path"] {
  return async ({ admin }) => pathOf((await admin.call(boardRoutes.list, { query: { kind } })).items[0]?.id);
}

export default [
  ...postKind.options.flatMap((kind): Stop[] => [
    { name: `board-list-${kind}`, as: "member", path: `/board?kind=${kind}` },
    { name: `board-post-${kind}`, as: kind === "opportunity" ? "admin" : "member", path: newest(kind) },
    { name: `board-form-${kind}`, as: "member", path: `/board/entries/new?kind=${kind}` },
  ]),
  { name: "board-empty", as: "founder", path: "/board" },
  { name: "board-edit", as: "member", path: newest("sale", (id) => `/board/entries/${id}/edit`) },
  {
    name: "board-no-contact",
    as: "member",
    path: "/board/entries/new?kind=sale",
    async act(page) {
      await page.getByRole("textbox", { name: /^(Überschrift|Title)$/ }).fill("Ansitzsack");
      await page.getByRole("button", { name: /^(Veröffentlichen|Publish)$/ }).click();
      await page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "board-remove",
    as: "admin",
    path: newest("wanted"),
    act: (page) => page.getByRole("button", { name: /^(Entfernen|Remove)$/ }).click(),
  },
  { name: "board-reels", as: "member", path: newest("reel", (id) => `/board/reels/${id}`) },
  { name: "board-register", as: "admin", path: "/board/register" },
  { name: "moderation-complaint", as: "member", path: newest("wanted", (id) => `/board/complaints/new?postId=${id}`) },
  {
    name: "moderation-hide",
    as: "member",
    path: newest("wanted"),
    act: (page) => page.getByRole("button", { name: /^(Ausblenden|Hide)$/ }).click(),
  },
  { name: "moderation-hidden", as: "member", path: "/more/hidden" },
  { name: "moderation-waiting", as: "admin", path: "/more/waiting" },
  { name: "moderation-waiting-empty", as: "founder", path: "/more/waiting" },
] satisfies Stop[];
