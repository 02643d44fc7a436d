import { byId } from "../schemas/common";
import { newPlan, plan } from "../schemas/reservations";
import { route, type Refusals } from "./route";

const stands = { path: "/events/:id/stands", params: byId, response: plan } as const;

export const huntRoutes = {
  plan: route({ ...stands, method: "GET", access: "member" }),
  /** Replaces the whole plan. Like any reserving, it never queues. */
  savePlan: route({ ...stands, method: "PUT", access: "admin", body: newPlan, outdates: ["reservations"] }),
  printPlan: route({
    method: "GET",
    path: "/events/:id/stands.pdf",
    access: "member",
    params: byId,
    serves: "application/pdf",
  }),
};

export const huntRefusals = {
  hunterNotActive: [409, "{name} is not an approved member."],
} as const satisfies Refusals;
