import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { CloseFacilityScreen } from "../../components/facility/close-facility-screen";
import { FacilitiesScreen } from "../../components/facility/facilities-screen";
import { FacilityEditorScreen } from "../../components/facility/facility-editor-screen";
import { FacilityScreen } from "../../components/facility/facility-screen";
import { RecordCheckScreen } from "../../components/facility/record-check-screen";
import { ReportDefectScreen } from "../../components/facility/report-defect-screen";
import { StandConditionScreen } from "../../components/facility/stand-condition-screen";
import { MapScreen } from "../../components/map/map-screen";
import { TerritoriesScreen } from "../../components/territory/territories-screen";
import { TerritoryEditorScreen } from "../../components/territory/territory-editor-screen";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const mapScreens = {
  Map: screen("", MapScreen),
  Territories: screen("territories", TerritoriesScreen, "admin"),
  TerritoryEditor: screen("territories/edit", TerritoryEditorScreen, "admin"),
  Facilities: screen("facilities", FacilitiesScreen),
  FacilityEditor: screen("facilities/edit", FacilityEditorScreen, "admin"),
  StandCondition: screen("facilities/condition", StandConditionScreen, "admin"),
  Facility: screen("facilities/:id", FacilityScreen),
  ReportDefect: screen("facilities/:id/defect", ReportDefectScreen),
  CloseFacility: screen("facilities/:id/close", CloseFacilityScreen, "admin"),
  RecordCheck: screen("facilities/:id/check", RecordCheckScreen, "admin"),
};

export const mapPreload: Preload = () => [
  preloadList(territoryRoutes.list),
  preloadList(facilityRoutes.list),
  preloadList(facilityRoutes.listDefects),
];
