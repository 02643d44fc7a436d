import type { Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const advertScreens = { Adverts: screen("", () => null, "advertiser") };

export const advertPreload: Preload = () => [];
