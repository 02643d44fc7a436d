import { routeName } from "@waidkreis/contracts/routes/route";
import { routeTable } from "@waidkreis/contracts/routes/table";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { furnishedGroup } from "./support/furnished-group";
import { outcome, testServer } from "./support/test-server";

const server = await testServer({ settings: { RATE_LIMIT_PER_MINUTE: "100000" } });
const { team, examples } = await furnishedGroup(server);

const REFUSED = {
  nobody: { account: "401 signedOut", member: "401 signedOut", admin: "401 signedOut", advertiser: "401 signedOut" },
  "a blocked member": {
    account: "401 blocked",
    member: "401 blocked",
    admin: "401 blocked",
    advertiser: "401 blocked",
  },
  "a pending member": { member: "403 awaitingApproval", admin: "403 awaitingApproval", advertiser: "403 notAllowed" },
  "a member": { admin: "403 notAllowed", advertiser: "403 notAllowed" },
  "an advertiser": { member: "403 notAllowed", admin: "403 notAllowed" },
  "another group's admin": { advertiser: "403 notAllowed" },
};

const makers = {
  nobody: async () => server.nobody,
  "a blocked member": () => team.addMember({}, { status: "blocked" }),
  "a pending member": () => team.addMember({}, { status: "pending" }),
  "a member": () => team.addMember(),
  "an advertiser": () => team.addMember({}, { status: "active", role: "advertiser" }),
  "another group's admin": async () => (await server.foundGroup()).admin,
};
const regulars = {};
for (const [who, make] of Object.entries(makers)) regulars[who] = await make();

const idsIn = (value) => JSON.stringify(value).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];
const teamIds = [team.group.id, team.admin.id, ...idsIn([...examples.values()])];

describe.each(routeTable.map((route) => [routeName(route), route]))("%s", (_, route) => {
  const input = examples.get(route);

  test("is served, and has an example if it takes input", () => {
    expect(server.app.hasRoute({ method: route.method, url: `/api${route.path}` })).toBe(true);
    for (const part of ["params", "query", "body"])
      expect(route[part]?.safeParse(input?.[part] ?? {}).error).toBeUndefined();
  });

  test.each(Object.keys(makers))("answers %s as its access level says", async (who) => {
    // An account's own routes can sign it out, move it or delete it.
    const caller = route.access === "account" ? await makers[who]() : regulars[who];
    const answer = await outcome(caller.attempt(route, { ...input, params: { ...input?.params, id: randomUUID() } }));
    const refusal = REFUSED[who][route.access];
    if (refusal) expect(answer).toBe(refusal);
    else expect(answer).not.toMatch(/^(5|401 signedOut|401 blocked|403 notAllowed|403 awaitingApproval)/);
  });

  if (route.access === "public" || route.access === "account") return;

  test("shows an outsider nothing of this group", async () => {
    const outsider = regulars[route.access === "advertiser" ? "an advertiser" : "another group's admin"];
    const response = await outsider.attempt(route, input);
    if (idsIn(input ?? {}).length > 0) expect(await outcome(response)).toMatch(/^404/);
    else expect(teamIds.filter((id) => response.body.includes(id))).toEqual([]);
  });
});
