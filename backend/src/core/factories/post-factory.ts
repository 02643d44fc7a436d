import { speciesName } from "@waidkreis/contracts/rules/species";
import type { Post, PostFields } from "@waidkreis/contracts/schemas/board";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { AuthoredPost } from "../../infrastructure/repositories/post-repository";

/** Shapes every post that leaves the server. It is the one place that drops an anonymous author. */
export function postResponse(post: AuthoredPost, viewerId: string): Post {
  const mine = post.authorId === viewerId;
  return post.anonymous ? { ...post, mine, authorId: null, authorName: null } : { ...post, mine };
}

/** "Rehwild · Rücken · 1,8 kg" */
export function venisonPushTitle({ title, species, cut, weightKg }: PostFields, language: Language): string {
  const facts = [species && speciesName(species, language), cut, `${weightKg?.toLocaleString(language)} kg`];
  return title || facts.filter(Boolean).join(" · ");
}
