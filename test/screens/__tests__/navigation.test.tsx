import { screen } from "@testing-library/react-native";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { api, ids, launchApp, launchScreen, SERVER_URL, users } from "../support/app-harness";
import { advanceTime, enterText, pressControl } from "../support/user-actions";

test("an old sign-in link leads a signed-in user into the app", async () => {
  await launchApp({ user: users.member, url: `${SERVER_URL}/sign-in#token=expired` });
  await pressControl("Weiter zu Waidkreis");
  expect(screen.getByRole("tab", { name: "Aktuelles" })).toBeSelected();
});

test("navigation does not restart the snackbar's timeout of four seconds", async () => {
  await launchScreen(users.member, "Rename");
  await enterText("Dein Name", "Gisela");
  await pressControl("Speichern");
  await advanceTime(3_000);
  await pressControl("Termine", "tab");
  expect(screen.getByText("Gespeichert.")).toBeVisible();

  await advanceTime(2_000);
  expect(screen.queryByText("Gespeichert.")).not.toBeOnTheScreen();
});

test("the public URL of a legal page opens for a signed-in member", async () => {
  await launchApp({ user: users.member, url: `${SERVER_URL}/legal/imprint` });
  expect(screen.getByText("Verantwortlich: Hubert Brandt")).toBeVisible();
});

test("a target below the count can be confirmed after leaving the overview", async () => {
  await launchScreen(users.admin, "HarvestOverview");
  await enterText(/^Soll für .*Jährling/, "0");
  await pressControl("Zurück");
  await pressControl("Soll senken");
  expect(api.callRoute(users.admin, harvestRoutes.overview).items).toMatchObject([{ target: 0, light: "red" }]);
});

test("showing the selected facility on the map again resets the camera", async () => {
  const getScaleLabel = () => screen.getByRole("img", { name: /Maßstab/ }).props["aria-label"];
  await launchScreen(users.member, "Facility", { id: ids.stand });
  await pressControl("Auf der Karte");
  const expectedLabel = getScaleLabel();
  await pressControl("Verkleinern");
  expect(getScaleLabel()).not.toBe(expectedLabel);

  await pressControl("Mehr", "tab");
  await pressControl("Auf der Karte");
  expect(getScaleLabel()).toBe(expectedLabel);
});
