import { speciesName } from "@waidkreis/contracts/rules/species";
import type { Post, PostFields } from "@waidkreis/contracts/schemas/board";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { AuthoredPost } from "../../infrastructure/repositories/post-repository";

/**
 * Builds the response for every post that leaves the server, and is the only code that removes an anonymous author.
 * Mutates `row`, because copying its 27 columns measurably slows the board list.
 */
export function toPostResponse(row: AuthoredPost, viewerId: string): Post {
  const post: Post = Object.assign(row, { mine: row.authorId === viewerId });
  if (post.anonymous) {
    post.authorId = null;
    post.authorName = null;
  }
  return post;
}

/** "Rehwild · Rücken · 1,8 kg" */
export function venisonPushTitle({ title, species, cut, weightKg }: PostFields, language: Language): string {
  const facts = [species && speciesName(species, language), cut, `${weightKg?.toLocaleString(language)} kg`];
  return title || facts.filter(Boolean).join(" · ");
}
