import type { Finding, Origin } from "../factories/import-problem-factory";

/** What one shape or row of a file came to. With both an item and a finding, the item was changed on the way. */
export interface Entry<Item> {
  origin: Origin;
  item?: Item;
  finding?: Finding;
}
