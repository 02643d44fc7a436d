import { gather } from "../gather";
import account from "./account.json";
import adverts from "./adverts.json";
import board from "./board.json";
import common from "./common.json";
import contacts from "./contacts.json";
import documents from "./documents.json";
import events from "./events.json";
import facilities from "./facilities.json";
import harvest from "./harvest.json";
import hunts from "./hunts.json";
import imports from "./imports.json";
import map from "./map.json";
import media from "./media.json";
import members from "./members.json";
import moderation from "./moderation.json";
import news from "./news.json";
import notices from "./notices.json";
import outbox from "./outbox.json";
import reservations from "./reservations.json";

export const de = gather({
  account,
  adverts,
  board,
  common,
  contacts,
  documents,
  events,
  facilities,
  harvest,
  hunts,
  imports,
  map,
  media,
  members,
  moderation,
  news,
  notices,
  outbox,
  reservations,
});
