import type { Role, UserStatus } from "@waidkreis/contracts/schemas/account";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { FastifyBaseLogger } from "fastify";
import type { Database } from "../infrastructure/database";
import type { FileStore } from "../infrastructure/files/file-store";
import type { Mailer } from "../infrastructure/mail/mailer";
import type { TaskWorker } from "../infrastructure/task-worker";
import type { Settings } from "../settings";
import type { ParseResult, ParseTask } from "./importers/file-parsers";

/** Everything that a service reaches the outside through. */
export interface Context {
  db: Database;
  mailer: Mailer;
  files: FileStore;
  importWorker: TaskWorker<ParseTask, ParseResult>;
  settings: Settings;
  log: FastifyBaseLogger;
  now(): Date;
}

/** Whoever is signed in, as read on this request. */
export interface Account {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  status: UserStatus;
  language: Language;
  groupId: string | null;
}

/** An approved member or admin, with the clock and hunting year of their group. */
export interface Actor extends Account {
  groupId: string;
  timeZone: string;
  seasonStartMonth: number;
}
