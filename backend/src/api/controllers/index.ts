import type { Controller } from "../router";
import { accountController } from "./account-controller";
import { advertController } from "./advert-controller";
import { boardController } from "./board-controller";
import { contactController } from "./contact-controller";
import { documentController } from "./document-controller";
import { eventController } from "./event-controller";
import { facilityController } from "./facility-controller";
import { groupController } from "./group-controller";
import { harvestController } from "./harvest-controller";
import { huntController } from "./hunt-controller";
import { importController } from "./import-controller";
import { mailStopController } from "./mail-stop-controller";
import { mediaController } from "./media-controller";
import { memberController } from "./member-controller";
import { moderationController } from "./moderation-controller";
import { newsController } from "./news-controller";
import { noticeController } from "./notice-controller";
import { operationController } from "./operation-controller";
import { reservationController } from "./reservation-controller";
import { territoryController } from "./territory-controller";

export const controllers: Controller[] = [
  accountController,
  advertController,
  boardController,
  contactController,
  documentController,
  eventController,
  facilityController,
  groupController,
  harvestController,
  huntController,
  importController,
  mailStopController,
  mediaController,
  memberController,
  moderationController,
  newsController,
  noticeController,
  operationController,
  reservationController,
  territoryController,
];
