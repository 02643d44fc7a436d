import * as z from "zod";
import { done, language } from "../schemas/common";
import { legalPage, legalText, webConfig } from "../schemas/operations";
import { route } from "./route";

export const operationRoutes = {
  health: route({ method: "GET", path: "/health", access: "public", response: done }),
  alive: route({ method: "GET", path: "/health/live", access: "public", response: done }),
  config: route({ method: "GET", path: "/config", access: "account", response: webConfig }),
  legal: route({
    method: "GET",
    path: "/legal/:page",
    access: "public",
    params: z.object({ page: legalPage }),
    query: z.object({ language: language.default("de") }),
    response: legalText,
  }),
};
