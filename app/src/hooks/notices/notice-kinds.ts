import type { NoticeKind } from "@waidkreis/contracts/schemas/notices";
import type { IconName } from "../../constants/icons";
import type { Navigate } from "../routing/use-navigate";

interface KindOfNotice {
  icon: IconName;
  /** The resources to read again when one arrives. */
  outdates: string[];
  open(navigate: Navigate, targetId: string): void;
}

const ofReservation: KindOfNotice = {
  icon: "calendar-remove-outline",
  outdates: ["reservations", "facilities", "events"],
  open: ({ open }) => open("MyReservations"),
};
const ofHuntPlan: KindOfNotice = {
  icon: "map-marker-account-outline",
  outdates: ["reservations", "events"],
  open: ({ open }, id) => open("HuntPlan", { id }),
};
const ofShot: KindOfNotice = {
  icon: "target",
  outdates: ["harvest", "waiting"],
  open: ({ open }, id) => open("HarvestReport", { id }),
};

export const NOTICE_KINDS: Record<NoticeKind, KindOfNotice> = {
  news: { icon: "newspaper-variant-outline", outdates: ["news"], open: ({ open }, id) => open("NewsPost", { id }) },
  document: {
    icon: "file-document-outline",
    outdates: ["documents"],
    open: ({ open }, id) => open("Document", { id }),
  },
  venison: { icon: "food-steak", outdates: ["board"], open: ({ open }, id) => open("Post", { id }) },
  joinRequest: { icon: "account-plus-outline", outdates: ["members", "waiting"], open: ({ open }) => open("Members") },
  approved: { icon: "account-check-outline", outdates: ["me"], open: ({ openTab }) => openTab("News") },
  standDeleted: ofReservation,
  standUnreservable: ofReservation,
  standClosed: ofReservation,
  standAssigned: ofHuntPlan,
  standMoved: ofHuntPlan,
  // The hunt itself may be gone.
  standWithdrawn: ofReservation,
  eventMoved: { icon: "calendar-clock-outline", outdates: ["events"], open: ({ open }, id) => open("Event", { id }) },
  eventCancelled: { icon: "calendar-remove-outline", outdates: ["events"], open: ({ openTab }) => openTab("Calendar") },
  shotPassedOn: ofShot,
  shotBooked: ofShot,
  shotDismissed: ofShot,
  defectReported: {
    icon: "wrench-outline",
    outdates: ["facilities", "defects", "waiting"],
    open: ({ open }, id) => open("Facility", { id }),
  },
  registerApproved: {
    icon: "handshake-outline",
    outdates: ["register", "board"],
    open: ({ openTab }) => openTab("Board", { kind: "opportunity" }),
  },
};
