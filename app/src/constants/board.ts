import type { PostKind } from "@waidkreis/contracts/schemas/board";
import type { IconName } from "./icons";

export const POST_ICONS: Record<PostKind, IconName> = {
  sighting: "binoculars",
  experience: "campfire",
  sale: "tag-outline",
  wanted: "magnify",
  venison: "food-steak",
  opportunity: "handshake-outline",
  reel: "movie-open-play-outline",
};
