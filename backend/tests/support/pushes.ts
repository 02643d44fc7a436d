import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";

export function pushNews(admin, body = {}) {
  return admin.call(newsRoutes.create, { body: { title: "Kitzrettung", pushed: true, ...body } });
}

/** What reached this person by topic once the jobs are done, newest first. */
export async function pushesTo(server, person) {
  await server.jobsDone();
  return (await person.call(noticeRoutes.list)).items.filter(({ topic }) => topic);
}
