import { accessRefusal } from "@waidkreis/contracts/rules/access";
import type { User } from "@waidkreis/contracts/schemas/account";
import type { Advert } from "@waidkreis/contracts/schemas/adverts";
import type { Post, RegisterEntry } from "@waidkreis/contracts/schemas/board";
import type { Contact } from "@waidkreis/contracts/schemas/contacts";
import type { GroupDocument } from "@waidkreis/contracts/schemas/documents";
import type { GroupEvent, Reply } from "@waidkreis/contracts/schemas/events";
import type { Defect, Facility, SafetyCheck } from "@waidkreis/contracts/schemas/facilities";
import type { Group } from "@waidkreis/contracts/schemas/groups";
import type { HarvestReport, HarvestRevision, HarvestTarget } from "@waidkreis/contracts/schemas/harvest";
import type { MediaFacts } from "@waidkreis/contracts/schemas/media";
import type { Complaint } from "@waidkreis/contracts/schemas/moderation";
import type { NewsPost } from "@waidkreis/contracts/schemas/news";
import type { Notice } from "@waidkreis/contracts/schemas/notices";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import type { Territory } from "@waidkreis/contracts/schemas/territories";
import { HttpError } from "./http-error";

export type UserRow = Omit<User, "group" | "mayFoundGroup"> & { hiddenIds: Set<string>; calendarToken: string | null };
export type AdvertRow = Omit<Advert, "status"> & { submitted: boolean; approved: boolean | null };
export type PostRow = Omit<Post, "authorName" | "mine" | "status"> & { authorId: string };
export type RegisterRow = Omit<RegisterEntry, "pendingPosts">;
export type EventRow = Omit<GroupEvent, "replies" | "myReply"> & { repliesByUserId: Map<string, Reply> };
export type HarvestReportRow = HarvestReport & { revisions: HarvestRevision[] };

/** Rows by `id`, in insertion order. */
export class Table<Row extends { id: string }> {
  private readonly rowsById = new Map<string, Row>();

  find(id: string | null | undefined): Row | undefined {
    return id ? this.rowsById.get(id) : undefined;
  }

  /** Throws `notFound` if no row has this `id`. */
  get(id: string): Row {
    const row = this.find(id);
    if (!row) throw new HttpError("notFound");
    return row;
  }

  list(predicate: (row: Row) => boolean = () => true): Row[] {
    return [...this.rowsById.values()].filter(predicate);
  }

  save(row: Row): Row {
    this.rowsById.set(row.id, row);
    return row;
  }

  delete(id: string): void {
    this.rowsById.delete(this.get(id).id);
  }

  deleteWhere(predicate: (row: Row) => boolean): void {
    for (const { id } of this.list(predicate)) this.delete(id);
  }
}

/** The state of a server that hosts at most one group. */
export class Database {
  group: Group | null = null;
  readonly users = new Table<UserRow>();
  readonly userIdsBySessionToken = new Map<string, string>();
  /** The `id` is the token of the mailed link. */
  readonly signInMails = new Table<{ id: string; email: string; code: string }>();
  readonly invitedEmails = new Set<string>();
  readonly territories = new Table<Omit<Territory, "hectares" | "centreLat" | "centreLng">>();
  readonly facilities = new Table<Omit<Facility, "checkedOn">>();
  readonly defects = new Table<Defect>();
  readonly safetyChecks = new Table<SafetyCheck>();
  readonly reservations = new Table<Reservation>();
  readonly events = new Table<EventRow>();
  readonly harvestReports = new Table<HarvestReportRow>();
  readonly harvestTargets = new Table<HarvestTarget & { id: string }>();
  readonly news = new Table<NewsPost>();
  readonly contacts = new Table<Contact>();
  readonly documents = new Table<Omit<GroupDocument, "contentType" | "sizeBytes">>();
  readonly posts = new Table<PostRow>();
  readonly registerEntries = new Table<RegisterRow>();
  readonly complaints = new Table<Complaint>();
  readonly adverts = new Table<AdvertRow>();
  readonly notices = new Table<Notice & { userId: string }>();
  readonly media = new Table<MediaFacts & { id: string; bytes: Uint8Array }>();

  getGroup(): Group {
    if (!this.group) throw new HttpError("notFound");
    return this.group;
  }

  listActiveMembers(): UserRow[] {
    return this.users.list((user) => accessRefusal("member", user) === null);
  }
}
