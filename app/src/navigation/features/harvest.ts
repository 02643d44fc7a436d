import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { seasonOf } from "@waidkreis/contracts/rules/season";
import { DAY_MS } from "@waidkreis/contracts/rules/time";
import { FreeGameScreen } from "../../components/harvest/free-game-screen";
import { HarvestListScreen } from "../../components/harvest/harvest-list-screen";
import { MyHarvestScreen } from "../../components/harvest/my-harvest-screen";
import { OverviewScreen } from "../../components/harvest/overview/overview-screen";
import { ReportFormScreen } from "../../components/harvest/form/report-form-screen";
import { ReportScreen } from "../../components/harvest/report/report-screen";
import { OWN_REPORTS } from "../../constants/harvest";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const harvestScreens = {
  ReportHarvest: screen("harvest/new", ReportFormScreen),
  HarvestReport: screen("harvest/reports/:id", ReportScreen),
  CorrectHarvest: screen("harvest/reports/:id/edit", ReportFormScreen),
  MyHarvest: screen("harvest/mine", MyHarvestScreen),
  FreeGame: screen("harvest/free", FreeGameScreen),
  HarvestOverview: screen("harvest/overview", OverviewScreen, "admin"),
  HarvestList: screen("harvest/reports", HarvestListScreen, "admin"),
};

export const harvestPreload: Preload = ({ group }) => {
  // Around the turn of the hunting year, a phone without signal needs the lights of both seasons.
  const seasons = new Set([-30, 0, 30].map((days) => seasonOf(Date.now() + days * DAY_MS, group)));
  return [
    preloadList(harvestRoutes.list, OWN_REPORTS),
    ...[...seasons].map((season) => preloadList(harvestRoutes.overview, { query: { season } })),
  ];
};
