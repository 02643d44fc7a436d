import appLinks from "@waidkreis/contracts/app-links.json";
import { TABS } from "../tabs";

test("the path of every tab is registered as an app link", () => {
  expect(appLinks.paths).toEqual(expect.arrayContaining(Object.values(TABS).map(({ path }) => `/${path}`)));
});
