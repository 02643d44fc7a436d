import type { Preload } from "../../hooks/data/preload";

export const moderationScreens = {};

export const moderationPreload: Preload = () => [];
