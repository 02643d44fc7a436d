import type { Preload } from "../../hooks/data/preload";

export const harvestScreens = {};

export const harvestPreload: Preload = () => [];
