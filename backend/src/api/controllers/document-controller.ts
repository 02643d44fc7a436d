import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import type { Context } from "../../core/context";
import { wholeList } from "../../core/factories/list-factory";
import { found } from "../../core/refusal";
import { changeDocument, createDocument, deleteDocument } from "../../core/services/document-service";
import { documentRecords } from "../../infrastructure/repositories/document-repository";
import type { Router } from "../router";

export function documentController({ handle }: Router, context: Context): void {
  const { db } = context;
  handle(documentRoutes.list, async ({ actor }) => wholeList(await documentRecords.list(db, actor.groupId)));
  handle(documentRoutes.get, async ({ actor, params }) =>
    found(await documentRecords.find(db, actor.groupId, params.id)),
  );
  handle(documentRoutes.create, ({ actor, body }) => createDocument(context, actor, body));
  handle(documentRoutes.update, ({ actor, params, body }) => changeDocument(context, actor, params.id, body));
  handle(documentRoutes.remove, ({ actor, params }) => deleteDocument(context, actor, params.id));
}
