import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { uploadDot } from "@waidkreis/dev/media/upload";
import { once } from "node:events";
import { createServer } from "node:net";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { smtpMailer } from "../src/infrastructure/mail/smtp-mailer";
import { waitIfNearMidnight } from "./support/midnight";
import { pushesTo, pushNews } from "./support/pushes";
import { outcome, testServer } from "./support/test-server";

const server = await testServer({ settings: { LOG_LEVEL: "silent" } });
beforeEach(waitIfNearMidnight);
afterEach(() => vi.restoreAllMocks());

const alertMailsTo = ({ email }) => server.mailbox.mails.filter((mail) => mail.to === email && mail.headers);
const wantsMails = async (person) => (await person.call(accountRoutes.me)).mailAlerts;

async function subscriber({ addMember }, changes = {}) {
  const member = await addMember();
  await member.call(accountRoutes.update, { body: { mailAlerts: true, ...changes } });
  return member;
}

test("those who asked get each alert by mail, in their language and with a link to the item", async () => {
  const team = await server.foundGroup();
  const [german, english] = [await subscriber(team), await subscriber(team, { language: "en" })];
  const unasked = await team.addMember();
  const { id } = await pushNews(team.admin, { title: "Mahd\r\nBcc: alle@waidkreis.test" });
  await server.jobsDone();
  const text = expect.stringContaining(`http://localhost/news/posts/${id}\n`);
  expect(alertMailsTo(german)).toMatchObject([{ subject: "Neuer Beitrag: Mahd Bcc: alle@waidkreis.test", text }]);
  expect(alertMailsTo(english)).toMatchObject([{ subject: "New post: Mahd Bcc: alle@waidkreis.test", text }]);
  expect(alertMailsTo(unasked)).toEqual([]);
});

test("a push past the cap is not mailed", async () => {
  const team = await server.foundGroup();
  const member = await subscriber(team);
  for (let n = 0; n < 4; n++) await pushNews(team.admin);
  await server.jobsDone();
  expect(alertMailsTo(member)).toHaveLength(3);
});

test("opening the stop link changes nothing, and confirming stops the mails without signing in", async () => {
  const team = await server.foundGroup();
  const [member, other] = [await subscriber(team), await subscriber(team)];
  const { text } = await server.mailbox.after(member.email, () => pushNews(team.admin));
  const [link, token] = /\S+mail-stop\?token=(\S+)/.exec(text);
  await server.jobsDone();
  expect((await server.app.inject(link)).body).toContain("<button>E-Mails abbestellen");
  expect(await wantsMails(member)).toBe(true);

  const stop = (given) => outcome(server.nobody.attempt(noticeRoutes.stopMails, { query: { token: given } }));
  expect([await stop(token.slice(1)), await stop(token)]).toEqual(["404 stopLinkUnknown", "200"]);
  await pushNews(team.admin);
  await server.jobsDone();
  expect([alertMailsTo(member).length, alertMailsTo(other).length]).toEqual([1, 2]);
});

test("a mail program's own unsubscribe button stops the mails", async () => {
  const team = await server.foundGroup();
  const member = await subscriber(team);
  const { headers } = await server.mailbox.after(member.email, () => pushNews(team.admin));
  await server.app.inject({
    method: "POST",
    url: headers["List-Unsubscribe"].slice(1, -1),
    headers: { "content-type": "application/x-www-form-urlencoded" },
    payload: headers["List-Unsubscribe-Post"],
  });
  expect(await wantsMails(member)).toBe(false);
});

test("a dead SMTP server fails no upload: the notice arrives, the failure is logged, and the mail follows", async () => {
  const team = await server.foundGroup();
  const member = await subscriber(team);
  const deadServer = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  await once(deadServer, "listening");
  const deadMailer = smtpMailer(`smtp://127.0.0.1:${deadServer.address().port}`, "post@waidkreis.test");
  const sending = vi.spyOn(server.mailbox, "send").mockImplementation(deadMailer.send);
  const logged = vi.spyOn(server.context.log, "error");

  const body = { folder: "Formulare", title: "Satzung", fileKey: await uploadDot(team.admin) };
  const { id } = await team.admin.call(documentRoutes.create, { body });
  expect(await pushesTo(server, member)).toMatchObject([{ topic: "documents", targetId: id, alert: true }]);
  expect(logged).toHaveBeenCalledWith(expect.objectContaining({ job: "mail_alert" }), "job failed");

  const mail = await server.mailbox.after(member.email, async () => sending.mockRestore());
  expect(mail.text).toContain(`/documents/${id}`);
  deadServer.close();
});

test("mails that hang hold up no notice", async () => {
  const team = await server.foundGroup();
  const members = await Promise.all(Array.from({ length: 9 }, () => subscriber(team)));
  const hanging = new Promise((resolve) => onTestFinished(resolve));
  const sending = vi.spyOn(server.mailbox, "send").mockReturnValue(hanging);
  await pushNews(team.admin);
  await expect.poll(() => sending).toHaveBeenCalled();
  const { id } = await pushNews(team.admin);
  await expect.poll(async () => (await members[0].call(noticeRoutes.list)).items[0].targetId).toBe(id);
});

test("sign-in mails that hang hold up no notice", async () => {
  const { admin, addMember } = await server.foundGroup();
  const member = await addMember();
  await server.jobsDone();
  const sending = vi.spyOn(server.mailbox, "send").mockReturnValue(new Promise((resolve) => onTestFinished(resolve)));
  for (let count = 0; count < 4; count++) {
    await server.nobody.call(accountRoutes.requestLink, { body: { email: member.email } });
  }
  await expect.poll(() => sending).toHaveBeenCalledTimes(4);
  const { id } = await pushNews(admin);
  await expect.poll(async () => (await member.call(noticeRoutes.list)).items[0].targetId).toBe(id);
});
