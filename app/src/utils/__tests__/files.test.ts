import { MEGABYTE } from "@waidkreis/contracts/rules/limits";
import { copyNamed, nameOfCopy, surplusCopies, type Copy } from "../copy-names";
import { foldersOf } from "../document-folders";
import { nameForType, safeFileName } from "../file-names";

test.each([
  ["Jagdzeiten 2026/27", "application/pdf", "Jagdzeiten 2026-27.pdf"],
  ["Protokoll vom 3.4.2027", "application/pdf", "Protokoll vom 3.4.2027.pdf"],
  ["Satzung [Entwurf] 10^4", "application/pdf", "Satzung (Entwurf) 10-4.pdf"],
  ["Satzung.PDF", "application/pdf", "Satzung.pdf"],
  ["IMG_1.HEIC", "image/jpeg", "IMG_1.jpg"],
  ["../Förderung: 50 %?", "image/png", "-Förderung- 50 --.png"],
  ["...", "image/png", "Waidkreis.png"],
  ["🦌".repeat(100), "application/pdf", `${"🦌".repeat(60)}.pdf`],
])("the title %s of a file of type %s is shared as %s", (title, type, name) => {
  expect(safeFileName(nameForType(title, type))).toBe(name);
});

test("new pictures push out the oldest pictures, and no document", () => {
  const copy = (savedAt: number, mimeType: string): Copy => ({
    key: "k",
    size: "full",
    bytes: 90 * MEGABYTE,
    savedAt,
    mimeType,
  });
  const copies = [copy(3, "image/png"), copy(1, "application/pdf"), copy(2, "image/jpeg"), copy(4, "image/jpeg")];
  expect(surplusCopies(copies.map(nameOfCopy).map(copyNamed))).toEqual([copy(2, "image/jpeg")]);
});

test("folders sort as in German, ignore case, and are searched with their documents", () => {
  const documents = ["", "Zuschüsse", "Ämter", "zuschüsse"].map((folder, index) => ({
    folder,
    title: `Blatt ${index}`,
  }));
  const counts = (search?: string) =>
    foldersOf(documents, search).map(({ name, documents }) => [name, documents.length]);
  expect(counts()).toEqual([
    ["Ämter", 1],
    ["Zuschüsse", 2],
    ["", 1],
  ]);
  expect(counts("zuschuesse 1")).toEqual([["Zuschüsse", 1]]);
});
