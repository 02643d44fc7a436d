import { operationRoutes } from "@waidkreis/contracts/routes/operations";

export default function operations() {
  return [[operationRoutes.legal, { params: { page: "privacy" }, query: { language: "en" } }]];
}
