import * as z from "zod";
import { newPost, post, postChanges, postQuery, registerEntry } from "../schemas/board";
import { byId, id, listOf } from "../schemas/common";
import { collection, route, type Refusals } from "./route";

const registerWrite = { response: registerEntry, outdates: ["board", "waiting"] } as const;

export const boardRoutes = {
  ...collection({
    path: "/board",
    read: "member",
    write: "member",
    record: post,
    create: newPost,
    update: postChanges,
    query: postQuery,
    outdates: ["register", "waiting", "notices"],
  }),
  sightings: route({ method: "GET", path: "/board/sightings", access: "member", response: listOf(post) }),
  register: route({ method: "GET", path: "/register", access: "member", response: listOf(registerEntry) }),
  joinRegister: route({
    ...registerWrite,
    method: "POST",
    path: "/register",
    access: "member",
    body: z.object({ id: id.optional() }),
    queues: true,
  }),
  decideEntry: route({
    ...registerWrite,
    method: "PATCH",
    path: "/register/:id",
    access: "admin",
    params: byId,
    body: z.object({ approved: z.boolean() }),
  }),
};

export const boardRefusals = {
  notAuthor: [403, "Only its author may change this post."],
} as const satisfies Refusals;
