import { accountRoutes } from "./account";
import { advertRoutes } from "./adverts";
import { boardRoutes } from "./board";
import { contactRoutes } from "./contacts";
import { documentRoutes } from "./documents";
import { eventRoutes } from "./events";
import { facilityRoutes } from "./facilities";
import { groupRoutes } from "./groups";
import { harvestRoutes } from "./harvest";
import { huntRoutes } from "./hunts";
import { importRoutes } from "./imports";
import { mediaRoutes } from "./media";
import { memberRoutes } from "./members";
import { moderationRoutes } from "./moderation";
import { newsRoutes } from "./news";
import { noticeRoutes } from "./notices";
import { operationRoutes } from "./operations";
import { reservationRoutes } from "./reservations";
import { territoryRoutes } from "./territories";
import type { Route } from "./route";

const features: Record<string, Route>[] = [
  accountRoutes,
  advertRoutes,
  boardRoutes,
  contactRoutes,
  documentRoutes,
  eventRoutes,
  facilityRoutes,
  groupRoutes,
  harvestRoutes,
  huntRoutes,
  importRoutes,
  mediaRoutes,
  memberRoutes,
  moderationRoutes,
  newsRoutes,
  noticeRoutes,
  operationRoutes,
  reservationRoutes,
  territoryRoutes,
];

/** Every route of the API. */
export const routeTable: Route[] = features.flatMap((routes) => Object.values(routes));
