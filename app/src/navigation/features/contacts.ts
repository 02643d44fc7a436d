import type { Preload } from "../../hooks/data/preload";

export const contactScreens = {};

export const contactPreload: Preload = () => [];
