import multipart from "@fastify/multipart";
import { importRoutes } from "@waidkreis/contracts/routes/imports";
import { LIMITS, MEGABYTE } from "@waidkreis/contracts/rules/limits";
import type { FastifyRequest } from "fastify";
import type { Context } from "../../core/context";
import { invalid, Refusal } from "../../core/refusal";
import { previewContacts, previewMap, previewMembers, saveContacts, saveMap } from "../../core/services/import-service";
import { readChecklist } from "../../infrastructure/repositories/moving-in-repository";
import { incomingFiles } from "../incoming-files";
import type { Router } from "../router";

async function wholeFile(request: FastifyRequest): Promise<Buffer> {
  for await (const { field, chunks } of incomingFiles(request)) {
    if (field !== "file") break;
    const received: Uint8Array[] = [];
    let bytes = 0;
    for await (const chunk of chunks) {
      bytes += chunk.length;
      if (bytes > LIMITS.fileBytes) throw new Refusal("tooLarge", { megabytes: LIMITS.fileBytes / MEGABYTE });
      received.push(chunk);
    }
    if (bytes === 0) throw new Refusal("importEmpty");
    return Buffer.concat(received);
  }
  throw invalid({ file: "required" });
}

export async function importController({ app, handle }: Router, context: Context): Promise<void> {
  await app.register(multipart);
  // A selection is a file's content coming back. To be saved all or nothing it must fit one request.
  app.addHook("onRoute", (route) => void (route.bodyLimit = LIMITS.fileBytes));

  handle(importRoutes.previewMap, async ({ actor, request }) => previewMap(context, actor, await wholeFile(request)));
  handle(importRoutes.previewContacts, async ({ actor, request }) =>
    previewContacts(context, actor, await wholeFile(request)),
  );
  handle(importRoutes.previewMembers, async ({ actor, request }) =>
    previewMembers(context, actor, await wholeFile(request)),
  );
  handle(importRoutes.saveMap, ({ actor, body }) => saveMap(context, actor, body));
  handle(importRoutes.saveContacts, ({ actor, body }) => saveContacts(context, actor, body.items));
  handle(importRoutes.checklist, ({ actor }) => readChecklist(context.db, actor.groupId));
}
