import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { uploadDot } from "@waidkreis/dev/media/upload";

export default async function documents({ admin }) {
  const body = { folder: "Formulare", title: "Wildursprungsschein", fileKey: await uploadDot(admin) };
  const params = { id: (await admin.call(documentRoutes.create, { body })).id };
  return [
    [documentRoutes.get, { params }],
    [documentRoutes.create, { body }],
    [documentRoutes.update, { params, body }],
    [documentRoutes.remove, { params }],
  ];
}
