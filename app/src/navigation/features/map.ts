import type { Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const mapScreens = { Map: screen("", () => null) };

export const mapPreload: Preload = () => [];
