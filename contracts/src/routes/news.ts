import { pageQuery } from "../schemas/common";
import { newNewsPost, newsChanges, newsPost } from "../schemas/news";
import { collection, type Refusals } from "./route";

export const newsRoutes = {
  ...collection({
    path: "/news",
    read: "member",
    write: "admin",
    record: newsPost,
    create: newNewsPost,
    update: newsChanges,
    query: pageQuery,
  }),
};

export const newsRefusals = {} as const satisfies Refusals;
