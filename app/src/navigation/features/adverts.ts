import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { AdvertReviewsScreen } from "../../components/advert/advert-reviews-screen";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const advertScreens = {
  Adverts: screen("", () => null, "advertiser"),
  AdvertReviews: screen("advert-reviews", AdvertReviewsScreen, "admin"),
};

export const advertPreload: Preload = () => [preloadList(advertRoutes.feed)];
