import type { Preload } from "../hooks/data/preload";
import { accountScreens } from "./features/account";
import { advertPreload, advertScreens } from "./features/adverts";
import { boardPreload, boardScreens } from "./features/board";
import { contactPreload, contactScreens } from "./features/contacts";
import { documentPreload, documentScreens } from "./features/documents";
import { eventPreload, eventScreens } from "./features/events";
import { harvestPreload, harvestScreens } from "./features/harvest";
import { importScreens } from "./features/imports";
import { mapPreload, mapScreens } from "./features/map";
import { mediaScreens } from "./features/media";
import { moderationPreload, moderationScreens } from "./features/moderation";
import { newsPreload, newsScreens } from "./features/news";
import { noticePreload, noticeScreens } from "./features/notices";
import { publicScreens } from "./features/public";
import { reservationPreload, reservationScreens } from "./features/reservations";

export const screens = {
  ...publicScreens,
  ...accountScreens,
  ...advertScreens,
  ...boardScreens,
  ...contactScreens,
  ...documentScreens,
  ...eventScreens,
  ...harvestScreens,
  ...importScreens,
  ...mapScreens,
  ...mediaScreens,
  ...moderationScreens,
  ...newsScreens,
  ...noticeScreens,
  ...reservationScreens,
};

export const preloads: Preload[] = [
  advertPreload,
  boardPreload,
  contactPreload,
  documentPreload,
  eventPreload,
  harvestPreload,
  mapPreload,
  moderationPreload,
  newsPreload,
  noticePreload,
  reservationPreload,
];

export type ScreenName = keyof typeof screens;
export type ScreenParams = { [Name in ScreenName]: Parameters<(typeof screens)[Name]["Component"]>[0] };
