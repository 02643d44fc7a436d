import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { seasonOf } from "@waidkreis/contracts/rules/season";
import { button } from "./fixtures";

const YEARLING = { species: "roeDeer", ageClass: "yearling" };

/** A new group whose admin has shot that many of this season's ten roe yearlings. */
export async function groupWithYearlings(server, shot) {
  const team = await server.foundGroup();
  const { admin } = team;
  // The hunting year must not end during a test.
  const isNearApril = [2, 3].includes(new Date().getUTCMonth());
  const group = await admin.call(groupRoutes.update, { body: { seasonStartMonth: isNearApril ? 10 : 4 } });
  const season = seasonOf(Date.now(), group);
  const shoot = (count) =>
    admin.call(harvestRoutes.create, { body: { ...YEARLING, category: "shot", count, at: new Date().toISOString() } });
  await admin.call(harvestRoutes.setTarget, { body: { ...YEARLING, season, target: 10 } });
  const report = await shoot(shot);
  const member = await team.addMember();
  const membersReports = async () => (await member.call(harvestRoutes.list, { query: { status: "any" } })).items;
  return { ...team, group, member, season, report, shoot, membersReports };
}

export function choose(page, name) {
  return page.getByRole("radio", { name }).click();
}

export function light(page, color) {
  return page.getByRole("img", { name: `Abschussampel: ${color}` });
}

export async function beginYearling(page) {
  await button(page, "Strecke melden").click();
  await choose(page, "Jährling");
}

export function submit(page) {
  return button(page, "Meldung senden").click();
}
