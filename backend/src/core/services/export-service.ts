import type { Readable } from "node:stream";
import { archiveOf } from "../../infrastructure/files/archive";
import { holdingsOfGroup, holdingsOfUser, type Holdings } from "../../infrastructure/repositories/export-repository";
import { findGroup } from "../../infrastructure/repositories/group-repository";
import { listMembers } from "../../infrastructure/repositories/user-repository";
import type { Account, Actor, Context } from "../context";
import { toPostResponse } from "../factories/post-factory";
import { describeUser } from "./account-service";

function archive(context: Context, viewer: Account, head: object, { records, posts, files }: Holdings): Readable {
  const boardPosts = posts.map((post) => toPostResponse(post, viewer.id));
  return archiveOf(
    { exportedAt: context.now(), ...head, ...records, boardPosts },
    files.map(({ key, contentType }) => ({
      path: `files/${key}.${contentType.replace(/.*\//, "").replace("quicktime", "mov")}`,
      open: () => context.files.read(key),
    })),
  );
}

export async function exportAccount(context: Context, account: Account): Promise<Readable> {
  return archive(
    context,
    account,
    { account: await describeUser(context, account.id) },
    await holdingsOfUser(context.db, account.id),
  );
}

export async function exportGroup(context: Context, admin: Actor): Promise<Readable> {
  const { db } = context;
  const head = { group: await findGroup(db, admin.groupId), members: await listMembers(db, admin.groupId) };
  return archive(context, admin, head, await holdingsOfGroup(db, admin.groupId));
}
