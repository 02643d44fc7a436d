import { PdfScreen } from "../../components/media/pdf-screen";
import { PhotosScreen } from "../../components/media/photos-screen";
import { screen } from "../screen-entry";

export const mediaScreens = {
  Photos: screen("photos/:id", PhotosScreen),
  Pdf: screen("pdf/:id", PdfScreen),
};
