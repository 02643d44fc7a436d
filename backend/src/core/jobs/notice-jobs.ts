import { NOTICE_KEEP_DAYS } from "@waidkreis/contracts/rules/notices";
import { DAY_MS, dayOf, iso, millis } from "@waidkreis/contracts/rules/time";
import {
  claimFanOut,
  deleteMessagesBefore,
  deliverToFollowers,
} from "../../infrastructure/repositories/message-repository";
import { findAlertToMail } from "../../infrastructure/repositories/notice-repository";
import {
  deleteDevicesSilentSince,
  deletePushCountsBefore,
  ensureStopToken,
} from "../../infrastructure/repositories/push-repository";
import { wake } from "../../infrastructure/wake-ups";
import { alertMail } from "../factories/alert-mail-factory";
import { newToken } from "../secrets";
import { enqueue, type Job } from "./job";

const mailAlert: Job<{ noticeId: string }> = {
  name: "mail_alert",
  maxAttempts: 12,
  pool: "bulkMail",
  async run({ db, mailer, settings }, { noticeId }) {
    const alert = await findAlertToMail(db, noticeId);
    if (!alert) return;
    await mailer.send(alertMail(settings.PUBLIC_URL, alert, await ensureStopToken(db, alert.userId, newToken())));
  },
};

export const fanOutPush: Job<{ messageId: string; leftOut: string[] }> = {
  name: "fan_out_push",
  run: ({ db, now }, push) =>
    db.transaction(async (tx) => {
      const group = await claimFanOut(tx, push.messageId);
      if (!group) return;
      const createdAt = iso(now());
      const toMail = await deliverToFollowers(tx, { ...push, createdAt, day: dayOf(createdAt, group.timeZone) });
      await enqueue(tx, mailAlert, ...toMail.map((noticeId) => ({ noticeId })));
      await wake(tx, [group.groupId]);
    }),
};

export const sweepNotices: Job = {
  name: "sweep_notices",
  schedule: "40 2 * * *",
  async run({ db, now }) {
    const cutOff = iso(millis(now()) - NOTICE_KEEP_DAYS * DAY_MS);
    await deleteMessagesBefore(db, cutOff);
    await deleteDevicesSilentSince(db, cutOff);
    // West of Greenwich it can still be yesterday.
    await deletePushCountsBefore(db, dayOf(millis(now()) - DAY_MS, "UTC"));
  },
};

export const noticeJobs: Job[] = [fanOutPush, mailAlert, sweepNotices];
