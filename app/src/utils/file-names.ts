const EXTENSION = /\.[a-z][a-z\d]{1,3}$/i;

export function withoutExtension(fileName: string): string {
  return fileName.replace(EXTENSION, "");
}

/** A title such as "Jagdzeiten 2026/27" as a name that every file system takes. Most allow 255 bytes. */
export function safeFileName(fileName: string): string {
  const stem = withoutExtension(fileName)
    // expo-file-system leaves "[", "]" and "^" unescaped, and Android's URI parser throws on them.
    .replaceAll("[", "(")
    .replaceAll("]", ")")
    .replace(/[\\/:*?"<>|#%^]/g, "-")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+/, "");
  return ([...stem].slice(0, 60).join("").trim() || "Waidkreis") + (EXTENSION.exec(fileName)?.[0] ?? "");
}

/** Gives a picture's or PDF's title the ending of its real type. */
export function nameForType(title: string, mimeType: string): string {
  return `${title.replace(/\.(pdf|jpe?g|png|webp|hei[cf])$/i, "")}.${mimeType.replace(/.*\//, "").replace("jpeg", "jpg")}`;
}
