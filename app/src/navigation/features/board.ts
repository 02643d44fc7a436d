import type { Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const boardScreens = { Board: screen("", () => null) };

export const boardPreload: Preload = () => [];
