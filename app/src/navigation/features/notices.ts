import type { Preload } from "../../hooks/data/preload";

export const noticeScreens = {};

export const noticePreload: Preload = () => [];
