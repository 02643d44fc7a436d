import { done } from "../schemas/common";
import { route } from "./route";

export const operationRoutes = {
  health: route({ method: "GET", path: "/health", access: "public", response: done }),
  alive: route({ method: "GET", path: "/health/live", access: "public", response: done }),
};
