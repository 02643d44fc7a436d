import { matchesSearch } from "@waidkreis/contracts/rules/search";
import type { GroupDocument } from "@waidkreis/contracts/schemas/documents";

type Filed = Pick<GroupDocument, "folder" | "title">;

export interface Folder<Item> {
  /** Empty for the documents outside any folder. */
  name: string;
  documents: Item[];
}

export function isSameFolder(a: string, b: string): boolean {
  return a.trim().toLowerCase() === b.trim().toLowerCase();
}

/** Folders by name, the nameless one last. "formulare" lands in "Formulare". */
export function foldersOf<Item extends Filed>(documents: Item[], search = ""): Folder<Item>[] {
  const folders: Folder<Item>[] = [];
  for (const document of documents.filter(({ title, folder }) => matchesSearch(search, title, folder))) {
    const known = folders.find(({ name }) => isSameFolder(name, document.folder));
    if (known) known.documents.push(document);
    else folders.push({ name: document.folder, documents: [document] });
  }
  return folders.sort((a, b) => Number(!a.name) - Number(!b.name) || a.name.localeCompare(b.name, "de"));
}
