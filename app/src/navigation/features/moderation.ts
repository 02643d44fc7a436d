import { ComplaintScreen } from "../../components/moderation/complaint-screen";
import type { Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const moderationScreens = {
  Complaint: screen("complaints/new", ComplaintScreen),
};

export const moderationPreload: Preload = () => [];
