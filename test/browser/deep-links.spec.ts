import { expect, signInByLink, test } from "./fixtures";

test("a deep link opened while signed out is restored after the mailed sign-in link", async ({ server, visit }) => {
  const { admin } = await server.foundGroup();
  const page = await visit(undefined, "/more/documents");

  await signInByLink(page, server, admin.email);

  await expect(page.getByRole("heading", { name: "Dokumente", exact: true })).toBeVisible();
  await expect(page).toHaveURL("/more/documents");
});
