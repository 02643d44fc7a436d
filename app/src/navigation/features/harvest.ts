import { ReportFormScreen } from "../../components/harvest/report-form-screen";
import type { Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const harvestScreens = {
  ReportHarvest: screen("harvest/new", ReportFormScreen),
  HarvestReport: screen("harvest/reports/:id", ReportFormScreen),
  MyHarvest: screen("harvest/mine", ReportFormScreen),
  FreeGame: screen("harvest/free", ReportFormScreen),
  HarvestOverview: screen("harvest/overview", ReportFormScreen, "admin"),
  HarvestList: screen("harvest/reports", ReportFormScreen, "admin"),
};

export const harvestPreload: Preload = () => [];
