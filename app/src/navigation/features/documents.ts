import type { Preload } from "../../hooks/data/preload";

export const documentScreens = {};

export const documentPreload: Preload = () => [];
