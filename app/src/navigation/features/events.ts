import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { CalendarScreen } from "../../components/calendar/calendar-screen";
import { EventFormScreen } from "../../components/calendar/event-form-screen";
import { EventRepliesScreen } from "../../components/calendar/event-replies-screen";
import { EventScreen } from "../../components/calendar/event-screen";
import { SubscriptionScreen } from "../../components/calendar/subscription-screen";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const eventScreens = {
  Calendar: screen("", CalendarScreen),
  CalendarSubscription: screen("events/subscription", SubscriptionScreen),
  EventForm: screen("events/edit", EventFormScreen, "admin"),
  Event: screen("events/:id", EventScreen),
  EventReplies: screen("events/:id/replies", EventRepliesScreen, "admin"),
};

export const eventPreload: Preload = () => [preloadList(eventRoutes.list)];
