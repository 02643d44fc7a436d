import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { drawPicture } from "../media/pictures";
import { upload } from "../media/upload";
import type { Demo } from "./demo";
import { onHeath } from "./heath";

export async function seedAdverts({ admin, advertiser, day }: Demo): Promise<void> {
  const shop = { ...onHeath(9, -8), startDate: day(-6), endDate: day(180), submitted: true };
  const [flowers, hide] = await Promise.all([
    upload(advertiser, await drawPicture("flowers", "dawn")),
    upload(advertiser, await drawPicture("hide", "autumn")),
  ]);
  const place = (fields: {
    title: string;
    body: string;
    imageKey?: string;
    submitted?: boolean;
  }): Promise<{ id: string }> => advertiser.call(advertRoutes.create, { body: { ...shop, ...fields } });

  await place({ title: "Salzlecksteine zum Staffelpreis", body: "Ab zehn Stück frei Hof.", submitted: false });
  await place({
    title: "Hochsitzholz aus heimischer Lärche",
    body: "Stangen, Sprossen und Bretter auf Maß. Wir liefern bis an den Waldweg.",
    imageKey: hide,
  });
  const { id } = await place({
    title: "Saatgut für Wildacker und Blühstreifen",
    body: "Mehrjährige Mischungen für Sandboden, ab 5 kg. Wir beraten dich gern im Laden in der Bahnhofstraße 12.",
    imageKey: flowers,
  });
  await admin.call(advertRoutes.review, { params: { advertId: id }, body: { approved: true } });
}
