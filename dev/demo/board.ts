import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import type { Post } from "@waidkreis/contracts/schemas/board";
import { readClip } from "../media/clips";
import { drawPicture } from "../media/pictures";
import { upload } from "../media/upload";
import { DEMO_POSTS, type DemoPost } from "./board-posts";
import type { Demo } from "./demo";

/** Uploads the post's files, and yields the step that publishes it. */
async function prepare(demo: Demo, { by, at, pictures = [], clip, ...fields }: DemoPost): Promise<() => Promise<Post>> {
  const author = demo.members[by] ?? demo.member;
  const instant = demo.at(...at);
  const film = clip && (await readClip(clip));
  const body = {
    ...fields,
    sightedAt: instant,
    videoId: film && (await upload(author, film.video, film.poster)),
    mediaKeys: await Promise.all(pictures.map(async (picture) => upload(author, await drawPicture(...picture)))),
  };
  return () => demo.asOf(instant, () => author.call(boardRoutes.create, { body }));
}

export async function seedBoard(demo: Demo): Promise<void> {
  const posts: Post[] = [];
  for (const publish of await Promise.all(DEMO_POSTS.map((post) => prepare(demo, post)))) posts.push(await publish());

  // The youngest member's entry and one report are left for the admin to decide.
  const { items: entries } = await demo.admin.call(boardRoutes.register);
  for (const { id } of entries.filter(({ userId }) => userId !== demo.members.at(-1)?.id)) {
    await demo.admin.call(boardRoutes.decideEntry, { params: { id }, body: { approved: true } });
  }
  const postId = posts.find(({ body }) => body.includes("Patronen"))?.id;
  await demo.secondMember.call(moderationRoutes.complain, {
    body: { postId, reason: "firearms", note: "Die Patronen gehören nicht auf die Pinnwand." },
  });
}
