import { desc } from "drizzle-orm";
import { documents } from "../schema/documents";
import { groupRecords } from "./group-records";

export const documentRecords = groupRecords(documents, desc(documents.uploadedAt));
