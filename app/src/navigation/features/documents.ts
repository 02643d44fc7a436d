import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { DocumentFormScreen } from "../../components/documents/document-form-screen";
import { DocumentScreen } from "../../components/documents/document-screen";
import { DocumentsScreen } from "../../components/documents/documents-screen";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const documentScreens = {
  Documents: screen("documents", DocumentsScreen),
  NewDocument: screen("documents/new", DocumentFormScreen, "admin"),
  Document: screen("documents/:id", DocumentScreen),
  EditDocument: screen("documents/:id/edit", DocumentFormScreen, "admin"),
};

export const documentPreload: Preload = () => [preloadList(documentRoutes.list)];
