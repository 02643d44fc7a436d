import type { Post } from "@waidkreis/contracts/schemas/board";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import type { PostForm } from "../../../hooks/board/use-post-form";
import type { Format } from "../../../utils/format";
import type { Fact } from "../../common/facts-card";

export interface KindFieldsProps {
  form: PostForm;
  isNew: boolean;
}

/** What a kind adds to the shared form, card and detail. */
export interface Kind {
  Fields(props: KindFieldsProps): ReactNode;
  /** The detail lists these with their labels, and the card in one line without. */
  facts?(post: Post, t: TFunction, format: Format): Fact[];
  /** Its cards lead with a wide picture instead of a small one. */
  pictureLed?: boolean;
}
