import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { fieldsOfKind, kindHas, postProblems } from "@waidkreis/contracts/rules/board";
import { clockOf, dayOf, instantAt } from "@waidkreis/contracts/rules/time";
import {
  postFields,
  type NewPost,
  type Post,
  type PostFields,
  type PostKind,
} from "@waidkreis/contracts/schemas/board";
import { clock, day } from "@waidkreis/contracts/schemas/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { confirm, notify } from "../../atoms/feedback-atoms";
import { attachmentList, attachmentsOf, keysOf, type Attachment } from "../../services/attachment";
import { saveRecord } from "../data/record-writes";
import { useAppForm, type AppForm } from "../form/use-app-form";
import { useNavigate } from "../routing/use-navigate";
import { useGroup } from "../session/use-user";
import { usePostHeadline } from "./use-post-headline";

const formFields = postFields.omit({ mediaKeys: true, videoId: true, sightedAt: true }).extend({
  attachments: attachmentList,
  day,
  clock,
  anonymous: z.boolean(),
  push: z.boolean(),
});

type Values = z.input<typeof formFields>;
type Valid = z.output<typeof formFields>;
export type PostForm = AppForm<Values, Valid>;

/** How the form shows the problem of a field that it holds in another shape. */
const RESHAPED: Record<string, { path: (keyof Values)[]; message?: string }> = {
  sightedAt: { path: ["clock"] },
  videoId: { path: ["attachments"], message: "fileRequired" },
};

function postOf(kind: PostKind, values: Valid, timeZone: string): NewPost {
  const mediaKeys = keysOf(values.attachments);
  const fields = fieldsOfKind(kind, {
    ...values,
    mediaKeys,
    videoId: mediaKeys[0] ?? null,
    sightedAt: instantAt(values.day, values.clock, timeZone),
    cut: values.wholeCarcass ? "" : values.cut,
  });
  return { ...fields, kind, anonymous: values.anonymous, push: values.push };
}

export function attachmentsOfPost({ videoId, mediaKeys }: PostFields): Attachment[] {
  return videoId ? attachmentsOf([videoId], "video") : attachmentsOf(mediaKeys);
}

function valuesOf(post: Post | undefined, timeZone: string): Values {
  const fields = postFields.parse(post ?? { count: 1, wholeCarcass: false, offerOrRequest: "offer" });
  const sightedAt = fields.sightedAt ?? Date.now();
  return {
    ...fields,
    attachments: attachmentsOfPost(fields),
    day: dayOf(sightedAt, timeZone),
    clock: clockOf(sightedAt, timeZone),
    anonymous: post?.anonymous ?? false,
    push: false,
  };
}

/** The one form of all kinds, for a new post or an existing one. */
export function usePostForm(kind: PostKind, post: Post | undefined): PostForm {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const { timeZone } = useGroup();
  const headlineOf = usePostHeadline();
  const [defaultValues] = useState(() => valuesOf(post, timeZone));

  const asWhole = z.custom<Valid>().superRefine((values, context) => {
    for (const [field, message] of Object.entries(postProblems(postOf(kind, values, timeZone), new Date()))) {
      context.addIssue({ code: "custom", path: [field], message, ...RESHAPED[field] });
    }
  });

  function confirmMissingContact(): Promise<boolean> {
    return confirm({
      title: t("board.noContact.title"),
      message: t("board.noContact.message"),
      confirmLabel: t("board.noContact.publish"),
      cancelLabel: t("board.noContact.add"),
    });
  }

  const form = useAppForm({
    schema: formFields.pipe(asWhole),
    defaultValues,
    async onSubmit(values, draft) {
      const body = postOf(kind, values, timeZone);
      const saved = await saveRecord(boardRoutes, post, body, {
        label: headlineOf(body),
        attachments: values.attachments,
        draft,
        together: ["lat", "lng", "inTerritory"],
      });
      if (saved && !post) notify(t(saved.status === "pending" ? "board.heldBack" : "board.published"));
      back();
    },
  });

  // The prompt precedes `form.submit`, which suspends the guard against leaving the form.
  async function submit(): Promise<void> {
    const { contactPhone, contactEmail } = form.getValues();
    const lacksContact = !post && kindHas(kind, "contactPhone") && !contactPhone && !contactEmail;
    const shouldPrompt = lacksContact && (await form.trigger());
    if (shouldPrompt && !(await confirmMissingContact())) return form.setFocus("contactPhone");
    await form.submit();
  }

  return { ...form, submit };
}
