import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { routeName } from "@waidkreis/contracts/routes/route";
import { routeTable } from "@waidkreis/contracts/routes/table";
import { randomUUID } from "node:crypto";
import { NOW, seedSampleGroup } from "../../screens/support/sample-group";
import { MemoryApi, routeHandlers } from "../memory-api";

let api, users, ids;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW) });
  api = new MemoryApi("https://waidkreis.test");
  ({ users, ids } = seedSampleGroup(api));
});

test("every route has a handler, except file exports, file imports and the legal texts", () => {
  const unhandledRoutes = routeTable
    .filter(({ serves, path }) => !serves && !/^\/(imports|legal)\//.test(path))
    .filter((route) => !routeHandlers.some((handler) => handler.route === route));
  expect(unhandledRoutes.map(routeName)).toEqual([]);
});

test.each([
  ["nobody", "signedOut"],
  ["applicant", "awaitingApproval"],
  ["advertiser", "notAllowed"],
  ["member", "notAllowed"],
])("an admin route rejects %s with %s", (userName, code) => {
  const createContact = () => api.callRoute(users[userName], contactRoutes.create, { body: { name: "Karl" } });
  expect(createContact).toThrow(expect.objectContaining({ body: expect.objectContaining({ code }) }));
});

test("an invalid body is rejected with the field's name", () => {
  const createContact = () => api.callRoute(users.admin, contactRoutes.create, { body: { name: "" } });
  expect(createContact).toThrow("Invalid input: name (required).");
});

test("a response that violates its schema throws", () => {
  api.setHandler(contactRoutes.list, () => ({ items: [] }));
  expect(() => api.callRoute(users.member, contactRoutes.list)).toThrow(/nextCursor/);
});

test("a repeated create returns the first record", () => {
  const id = randomUUID();
  api.callRoute(users.admin, contactRoutes.create, { body: { id, name: "First" } });
  expect(api.callRoute(users.admin, contactRoutes.create, { body: { id, name: "Second" } }).name).toBe("First");
});

test("an update keeps the omitted fields", () => {
  const contact = api.callRoute(users.admin, contactRoutes.update, {
    params: { id: ids.contact },
    body: { name: "Karla" },
  });
  expect(contact).toMatchObject({ name: "Karla", phone: "0171 1234567" });
});

test("a list with a cursor is split into pages of 20", () => {
  for (let index = 0; index < 20; index++) api.callRoute(users.admin, newsRoutes.create, { body: { title: "Newer" } });
  const firstPage = api.callRoute(users.member, newsRoutes.list);
  const secondPage = api.callRoute(users.member, newsRoutes.list, { query: { cursor: firstPage.nextCursor } });
  expect(firstPage.items).toHaveLength(20);
  expect(secondPage).toMatchObject({ items: [{ id: ids.news }], nextCursor: null });
});
