import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { AdvertFormScreen } from "../../components/advert/advert-form-screen";
import { AdvertReviewsScreen } from "../../components/advert/advert-reviews-screen";
import { AdvertScreen } from "../../components/advert/advert-screen";
import { AdvertsScreen } from "../../components/advert/adverts-screen";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const advertScreens = {
  Adverts: screen("", AdvertsScreen, "advertiser"),
  AdvertForm: screen("adverts/edit", AdvertFormScreen, "advertiser"),
  Advert: screen("adverts/:id", AdvertScreen, "advertiser"),
  AdvertReviews: screen("advert-reviews", AdvertReviewsScreen, "admin"),
};

export const advertPreload: Preload = () => [preloadList(advertRoutes.feed)];
