import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { uploadDot } from "@waidkreis/dev/media/upload";

export default async function news({ admin }) {
  const attachments = [{ key: await uploadDot(admin), name: "wiese.jpg" }];
  const body = { title: "Kitzrettung", body: "Helfer gesucht.", attachments, pinned: false, pushed: false };
  const { id } = await admin.call(newsRoutes.create, { body });
  return [
    [newsRoutes.list, { query: {} }],
    [newsRoutes.get, { params: { id } }],
    [newsRoutes.create, { body }],
    [newsRoutes.update, { params: { id }, body }],
    [newsRoutes.remove, { params: { id } }],
  ];
}
