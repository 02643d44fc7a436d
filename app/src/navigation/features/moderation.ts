import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import { ComplaintScreen } from "../../components/moderation/complaint-screen";
import { HiddenScreen } from "../../components/moderation/hidden-screen";
import { WaitingScreen } from "../../components/moderation/waiting-screen";
import { preloadRead, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const moderationScreens = {
  Complaint: screen("complaints/new", ComplaintScreen),
  Hidden: screen("hidden", HiddenScreen),
  Waiting: screen("waiting", WaitingScreen, "admin"),
};

export const moderationPreload: Preload = () => [preloadRead(moderationRoutes.hidden)];
