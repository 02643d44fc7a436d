import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { NewsFeedScreen } from "../../components/news/news-feed-screen";
import { NewsFormScreen } from "../../components/news/news-form-screen";
import { NewsPostScreen } from "../../components/news/news-post-screen";
import { previewsOf } from "../../components/news/news-preview";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { keysOf } from "../../services/attachment";
import { preloadPictures } from "../../services/media-copies";
import { screen } from "../screen-entry";

export const newsScreens = {
  News: screen("", NewsFeedScreen),
  NewsPost: screen("posts/:id", NewsPostScreen),
  WriteNews: screen("posts/write", NewsFormScreen, "admin"),
};

export const newsPreload: Preload = () => [
  preloadList(newsRoutes.list).then(({ items }) => preloadPictures(keysOf(items.flatMap(previewsOf)))),
];
