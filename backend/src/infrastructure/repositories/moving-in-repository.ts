import type { Checklist } from "@waidkreis/contracts/schemas/imports";
import { and, eq, isNotNull, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import { only, prepared, type Executor } from "../database";
import { groups, invitations, users } from "../schema/accounts";
import { harvestTallies } from "../schema/harvest";
import { facilities, territories } from "../schema/map";

const theGroup = sql.placeholder("groupId");

function hasRows(groupColumn: PgColumn, narrowed: SQL = sql``): SQL<boolean> {
  return sql`exists (select from ${groupColumn.table} where ${eq(groupColumn, theGroup)} ${narrowed})`;
}

const checklist = prepared((db) =>
  db
    .select({
      territory: hasRows(territories.groupId),
      stands: hasRows(facilities.groupId),
      targets: hasRows(harvestTallies.groupId, sql`and ${isNotNull(harvestTallies.target)}`),
      members: sql<boolean>`${hasRows(users.groupId, sql`offset 1`)} or ${hasRows(invitations.groupId)}`,
    })
    .from(groups)
    .where(eq(groups.id, theGroup))
    .prepare("checklist"),
);

export async function readChecklist(db: Executor, groupId: string): Promise<Checklist> {
  return only(await checklist(db).execute({ groupId }));
}

/** The members, and those who were lately mailed the current invite code. */
export function listReachedAddresses(db: Executor, groupId: string): Promise<{ email: string }[]> {
  const invited = db
    .select({ email: invitations.email })
    .from(invitations)
    .innerJoin(groups, and(eq(groups.id, invitations.groupId), eq(groups.inviteCode, invitations.code)))
    .where(eq(groups.id, groupId));
  return db.select({ email: users.email }).from(users).where(eq(users.groupId, groupId)).union(invited);
}
