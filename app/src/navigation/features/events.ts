import type { Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const eventScreens = { Calendar: screen("", () => null) };

export const eventPreload: Preload = () => [];
