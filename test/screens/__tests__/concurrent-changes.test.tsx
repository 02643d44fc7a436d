import { screen } from "@testing-library/react-native";
import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { MINUTE_MS } from "@waidkreis/contracts/rules/time";
import { api, ids, launchApp, launchScreen, users } from "../support/app-harness";
import { device } from "../support/device";
import { advanceTime, enterText, pressControl, setOnline } from "../support/user-actions";

describe("a queued defect", () => {
  const DESCRIPTION = "Dach undicht";

  beforeEach(async () => {
    await launchScreen(users.member, "ReportDefect", { id: ids.stand });
    await setOnline(false);
    await enterText("Was ist nicht in Ordnung?", DESCRIPTION);
    await pressControl("Meldung senden");
    await pressControl("Postausgang (1)");
  });

  test("is sent although its unchanged form was left in another tab", async () => {
    await pressControl("Bearbeiten");
    await pressControl("Termine", "tab");
    await setOnline(true);
    expect(api.database.defects.list(({ description }) => description === DESCRIPTION)).toHaveLength(1);
  });

  test("that is sent while the user confirms discarding it is reported as arrived", async () => {
    await pressControl("Verwerfen");
    await setOnline(true);
    await pressControl("Verwerfen");
    expect(screen.getByText(/^Der Eintrag ist schon angekommen/)).toBeVisible();
  });

  test("that gets no response while the user confirms discarding it is reported as possibly arrived", async () => {
    await pressControl("Verwerfen");
    device.interceptRequest = ({ method }) => method === "post" && Promise.reject(new Error("Network Error"));
    await setOnline(true);
    await pressControl("Verwerfen");
    expect(screen.getByText(/ist vielleicht angekommen/)).toBeVisible();
  });
});

test("a form filled from a stale copy keeps a change that was made on another device", async () => {
  const params = { id: ids.contact };
  await launchScreen(users.admin, "Contacts");
  api.callRoute(users.admin, contactRoutes.update, { params, body: { note: "Tag und Nacht" } });
  await pressControl("Karl Schweiß bearbeiten");
  await enterText("Telefon", "0171 3920014");
  await pressControl("Speichern");
  expect(api.database.contacts.get(ids.contact)).toMatchObject({ phone: "0171 3920014", note: "Tag und Nacht" });
});

test("saving a stand plan that has changed meanwhile asks first", async () => {
  const params = { id: ids.event };
  await launchScreen(users.admin, "EditHuntPlan", params);
  api.callRoute(users.admin, huntRoutes.savePlan, { params, body: { items: [] } });
  await pressControl("Speichern und mitteilen");
  expect(api.callRoute(users.admin, huntRoutes.plan, { params }).items).toEqual([]);

  await pressControl("Trotzdem speichern");
  expect(api.callRoute(users.admin, huntRoutes.plan, { params }).items).toHaveLength(1);
});

test("an open app keeps the account language that another device has set", async () => {
  await launchApp({ user: users.member });
  api.callRoute(users.member, accountRoutes.update, { body: { language: "en" } });
  await advanceTime(MINUTE_MS);
  expect(api.database.users.get(users.member.id).language).toBe("en");
});
