import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { EditHuntPlanScreen } from "../../components/hunts/edit-hunt-plan-screen";
import { HuntPlanScreen } from "../../components/hunts/hunt-plan-screen";
import { MyReservationsScreen } from "../../components/reservations/my-reservations-screen";
import { ReserveScreen } from "../../components/reservations/reserve-screen";
import { StandTimelineScreen } from "../../components/reservations/stand-timeline-screen";
import { WhoIsOutScreen } from "../../components/reservations/who-is-out-screen";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const reservationScreens = {
  MyReservations: screen("reservations", MyReservationsScreen),
  WhoIsOut: screen("reservations/today", WhoIsOutScreen),
  StandTimeline: screen("reservations/timeline", StandTimelineScreen),
  Reserve: screen("reservations/new/:facilityId", ReserveScreen),
  HuntPlan: screen("hunts/:id", HuntPlanScreen),
  EditHuntPlan: screen("hunts/:id/edit", EditHuntPlanScreen, "admin"),
};

export const reservationPreload: Preload = () => [preloadList(reservationRoutes.ofGroup)];
