import type { Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const newsScreens = { News: screen("", () => null) };

export const newsPreload: Preload = () => [];
