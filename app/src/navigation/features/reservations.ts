import type { Preload } from "../../hooks/data/preload";

export const reservationScreens = {};

export const reservationPreload: Preload = () => [];
