import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { expect, test } from "vitest";
import { testServer } from "./support/test-server";

const server = await testServer();

test("members read what an admin adds, changes and deletes, with role and number as typed", async () => {
  const { admin, addMember } = await server.foundGroup();
  const member = await addMember();
  const body = { name: "Jörg Müller", role: "Bläserobmann", phone: "0171 / 123 45-67", note: null };
  const params = { id: (await admin.call(contactRoutes.create, { body })).id };
  await admin.call(contactRoutes.update, { params, body: { email: " mueller@waidkreis.test " } });
  expect((await member.call(contactRoutes.list)).items).toMatchObject([
    { ...body, email: "mueller@waidkreis.test", note: "" },
  ]);
  await admin.call(contactRoutes.remove, { params });
  expect((await member.call(contactRoutes.list)).items).toEqual([]);
});

test("a number that cannot be dialled and a broken address are named", async () => {
  const { admin } = await server.foundGroup();
  const refused = await admin.attempt(contactRoutes.create, { body: { name: " ", phone: "folgt", email: "mueller@" } });
  expect(refused.json().fields).toEqual({ name: "required", phone: "phone", email: "email" });
});
