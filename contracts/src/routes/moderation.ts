import { byId, done } from "../schemas/common";
import { complaint, hidden, newComplaint, waiting } from "../schemas/moderation";
import { route, type Refusals } from "./route";

const hiding = { access: "member", params: byId, response: done, queues: true, outdates: ["board"] } as const;

export const moderationRoutes = {
  complain: route({
    method: "POST",
    path: "/complaints",
    access: "member",
    body: newComplaint,
    response: complaint,
    queues: true,
    outdates: ["waiting"],
  }),
  /** `:id` is the post or advert that may stay. */
  dismissComplaints: route({
    method: "DELETE",
    path: "/complaints/about/:id",
    access: "admin",
    params: byId,
    response: done,
    outdates: ["waiting"],
  }),
  hidden: route({ method: "GET", path: "/hidden", access: "member", response: hidden }),
  hidePost: route({ ...hiding, method: "PUT", path: "/hidden/posts/:id" }),
  showPost: route({ ...hiding, method: "DELETE", path: "/hidden/posts/:id" }),
  hideAuthor: route({ ...hiding, method: "PUT", path: "/hidden/authors/:id" }),
  showAuthor: route({ ...hiding, method: "DELETE", path: "/hidden/authors/:id" }),
  waiting: route({ method: "GET", path: "/waiting", access: "admin", response: waiting }),
};

export const moderationRefusals = {} as const satisfies Refusals;
