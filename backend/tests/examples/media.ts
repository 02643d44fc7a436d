import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { uploadDot } from "@waidkreis/dev/media/upload";

export default async function media({ admin }) {
  return [[mediaRoutes.read, { params: { key: await uploadDot(admin) }, query: { size: "thumbnail" } }]];
}
