import { deviceOf, watchConsole } from "../../support/device";
import { visitorOf } from "../../tour/stop";
import { stops } from "../../tour/stops";
import { expect, test } from "../fixtures";
import { auditScreens } from "./screen-audit";

const NARROW_VIEWPORT = { width: 320, height: 700 };
const AUDIT_TIMEOUT_MS = 600_000;

test("the audit reports a control that breaks each check", async ({ server, visit }) => {
  const page = await visit((await server.foundGroup()).admin, "about:blank", { viewport: NARROW_VIEWPORT });
  const html = '<button aria-checked="maybe" style="position: relative; left: 400px; height: 20px">NaN</button>';
  const insertControl = () =>
    page.getByRole("textbox").evaluate((input, markup) => input.insertAdjacentHTML("afterend", markup), html);

  const findings = await auditScreens(page, [{ name: "broken", path: "/more/settings/name", act: insertControl }]);

  expect(new Set(findings.map(({ check }) => check))).toEqual(
    new Set(["axeViolations", "overflowingElements", "undersizedControls", "unresolvedValues"]),
  );
});

for (const role of new Set(stops.map((stop) => stop.as))) {
  test.describe(`as ${role}`, () => {
    const roleStops = stops.filter((stop) => stop.as === role);
    const consoleErrors = [];
    let findings;

    test.beforeAll(async ({ browser, server, demo }) => {
      test.setTimeout(AUDIT_TIMEOUT_MS);
      const user = await visitorOf({ as: role }, demo);
      const context = await deviceOf(browser, server.origin, user, { viewport: NARROW_VIEWPORT });
      watchConsole(context, consoleErrors);
      findings = await auditScreens(await context.newPage(), roleStops, demo);
      await context.close();
    });

    function getFindings(checkName) {
      return findings.filter(({ check }) => check === checkName).map(({ screen, detail }) => `${screen}: ${detail}`);
    }

    test("axe finds no serious or critical violation", () => {
      expect(getFindings("axeViolations")).toEqual([]);
    });

    test("nothing overflows a 320 dp viewport horizontally", () => {
      expect(getFindings("overflowingElements")).toEqual([]);
    });

    test("every control is a 48 dp touch target", () => {
      expect(getFindings("undersizedControls")).toEqual([]);
    });

    test("no text shows an unresolved value", () => {
      expect(getFindings("unresolvedValues")).toEqual([]);
    });

    test("the console stays clean", () => {
      expect(consoleErrors).toEqual([]);
    });
  });
}
