import { ContactImportScreen } from "../../components/imports/contact-import-screen";
import { MapImportScreen } from "../../components/imports/map-import-screen";
import { MemberImportScreen } from "../../components/imports/member-import-screen";
import { screen } from "../screen-entry";

export const importScreens = {
  MapImport: screen("imports/map", MapImportScreen, "admin"),
  ContactImport: screen("imports/contacts", ContactImportScreen, "admin"),
  MemberImport: screen("imports/members", MemberImportScreen, "admin"),
};
