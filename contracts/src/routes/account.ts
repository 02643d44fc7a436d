import * as z from "zod";
import { LIMITS } from "../rules/limits";
import { accountChanges, linkRequest, named, signInProof, user } from "../schemas/account";
import { done } from "../schemas/common";
import { route, type Refusals } from "./route";

export const accountRoutes = {
  requestLink: route({ method: "POST", path: "/auth/link", access: "public", body: linkRequest, response: done }),
  verify: route({
    method: "POST",
    path: "/auth/verify",
    access: "public",
    body: signInProof,
    response: z.object({ token: z.string(), user }),
  }),
  signOut: route({ method: "POST", path: "/auth/sign-out", access: "account", response: done }),
  me: route({ method: "GET", path: "/me", access: "account", response: user }),
  update: route({
    method: "PATCH",
    path: "/me",
    access: "account",
    body: accountChanges,
    response: user,
    outdates: ["members"],
  }),
  export: route({ method: "GET", path: "/me/export.zip", access: "account", serves: "application/zip" }),
  remove: route({ method: "DELETE", path: "/me", access: "account", response: done }),
  becomeAdvertiser: route({
    method: "POST",
    path: "/advertisers",
    access: "account",
    body: named,
    response: user,
    outdates: ["me"],
  }),
};

export const accountRefusals = {
  linkSpent: [401, "This sign-in link has expired or was used already."],
  codeWrong: [401, "This code is wrong, has expired or was tried too often."],
  tooManyMails: [
    429,
    `At most ${LIMITS.signInMailsPerAddress} unused sign-in mails per address, and ${LIMITS.signInMailsPerNetwork} per network address, in ${LIMITS.signInMinutes} minutes.`,
  ],
} as const satisfies Refusals;
