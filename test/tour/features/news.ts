import { expect } from "@playwright/test";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import type { MediaKind } from "@waidkreis/contracts/schemas/media";
import type { Demo } from "@waidkreis/dev/demo/demo";
import type { Stop } from "../stop";

function toPostWith(wanted: MediaKind, path: string): Stop["path"] {
  return async ({ admin }: Demo) => {
    const { items } = await admin.call(newsRoutes.list);
    return path + items.find(({ attachments }) => attachments.some(({ kind }) => kind === wanted))?.id;
  };
}

export default [
  { name: "news-feed", as: "member", path: "/news" },
  { name: "news-feed-admin", as: "admin", path: "/news" },
  {
    name: "news-feed-advert",
    as: "member",
    path: "/news",
    async act(page) {
      const complaintButton = page.getByRole("button", { name: /^(Anzeige beanstanden|Report advert)$/ });
      await page.getByRole("main").hover();
      // The list is virtualised, so the advert is rendered only once it is near the viewport.
      await expect(async () => {
        await page.mouse.wheel(0, 600);
        await expect(complaintButton).toBeAttached({ timeout: 200 });
      }).toPass({ intervals: [0], timeout: 15_000 });
      await complaintButton.evaluate((element) => element.scrollIntoView({ block: "center" }));
    },
  },
  { name: "news-empty", as: "founder", path: "/news" },
  { name: "news-post", as: "member", path: toPostWith("pdf", "/news/posts/") },
  { name: "news-post-video", as: "admin", path: toPostWith("video", "/news/posts/") },
  { name: "news-write", as: "admin", path: "/news/posts/write" },
  { name: "news-edit", as: "admin", path: toPostWith("pdf", "/news/posts/write?id=") },
  { name: "notices", as: "member", path: "/news/notices" },
  { name: "notices-admin", as: "admin", path: "/news/notices" },
  { name: "notices-empty", as: "founder", path: "/news/notices" },
] satisfies Stop[];
