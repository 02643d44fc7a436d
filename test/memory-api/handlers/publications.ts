import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { ANY_FILES, DOCUMENTS } from "@waidkreis/contracts/rules/media";
import type { NewNewsPost, NewsAttachment } from "@waidkreis/contracts/schemas/news";
import { defineCollectionHandlers } from "../collection-handlers";
import type { Database } from "../database";
import type { RouteHandler } from "../route-handler";
import { getAttachableMedia } from "./media";
import { notifySubscribers } from "./notices";

function resolveAttachments(database: Database, attachments: NewNewsPost["attachments"]): NewsAttachment[] {
  return attachments.map(({ key, name }) => ({ ...getAttachableMedia(database, key, ANY_FILES), name: name ?? "" }));
}

/** The collections that admins publish to the group. */
export const publicationHandlers: RouteHandler[] = [
  ...defineCollectionHandlers(contactRoutes, {
    getTable: ({ contacts }) => contacts,
    createRow: ({ body }, keys) => ({ ...body, ...keys }),
  }),

  ...defineCollectionHandlers(documentRoutes, {
    getTable: ({ documents }) => documents,
    createRow(context, keys) {
      const { database, body, now } = context;
      const fileKey = getAttachableMedia(database, body.fileKey, DOCUMENTS).key;
      notifySubscribers(context, { kind: "document", targetId: keys.id, title: body.title });
      return { ...body, ...keys, fileKey, uploadedAt: now };
    },
    toResponse: (document, { database }) => ({ ...database.media.get(document.fileKey), ...document }),
  }),

  ...defineCollectionHandlers(newsRoutes, {
    getTable: ({ news }) => news,
    createRow(context, keys) {
      const { database, body, user, now } = context;
      const attachments = resolveAttachments(database, body.attachments);
      if (body.pushed) notifySubscribers(context, { kind: "news", targetId: keys.id, title: body.title });
      return { ...body, ...keys, attachments, authorId: user.id, authorName: user.displayName, createdAt: now };
    },
    updateRow: (post, { database, body }) => ({
      ...post,
      ...body,
      attachments: resolveAttachments(database, body.attachments ?? post.attachments),
    }),
    selectRows: (posts) => posts.reverse().sort((left, right) => Number(right.pinned) - Number(left.pinned)),
  }),
];
