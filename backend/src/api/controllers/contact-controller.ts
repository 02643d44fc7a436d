import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import type { Context } from "../../core/context";
import { wholeList } from "../../core/factories/list-factory";
import { found } from "../../core/refusal";
import { createOnce } from "../../core/services/create-once";
import { contactRecords } from "../../infrastructure/repositories/contact-repository";
import type { Router } from "../router";

export function contactController({ handle }: Router, context: Context): void {
  const { db } = context;

  handle(contactRoutes.list, async ({ actor }) => wholeList(await contactRecords.list(db, actor.groupId)));
  handle(contactRoutes.get, async ({ actor, params }) =>
    found(await contactRecords.find(db, actor.groupId, params.id)),
  );

  handle(contactRoutes.create, ({ actor, body }) =>
    createOnce(context, actor, {
      kind: "contact",
      id: body.id,
      create: (tx, id) => contactRecords.insert(tx, { ...body, id, groupId: actor.groupId }),
      find: (tx, id) => contactRecords.find(tx, actor.groupId, id),
    }),
  );

  handle(contactRoutes.update, async ({ actor, params, body }) =>
    found(await contactRecords.update(db, actor.groupId, params.id, body)),
  );

  handle(contactRoutes.remove, async ({ actor, params }) => {
    found(await contactRecords.remove(db, actor.groupId, params.id));
  });
}
