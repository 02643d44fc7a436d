import { useRoute } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { outbox, outboxItemsAtom } from "../../atoms/outbox-atoms";
import { store } from "../../atoms/store";
import type { OutboxItem } from "../../services/outbox/outbox-item";

/** Ties a form to the outbox item that it makes, or that it was opened to edit. */
export interface Draft {
  /** The id for the record that the form creates. It is the same on every try. */
  newId: string;
  /** Set when the form was opened from the outbox. */
  itemId?: string;
  editor(): OutboxItem["editor"];
  release(): Promise<unknown> | undefined;
}

/** The outbox item that this screen was opened to edit. */
export function useEditedItem(): OutboxItem | undefined {
  const { outboxId } = (useRoute().params ?? {}) as { outboxId?: string };
  const [item] = useState(() => store.get(outboxItemsAtom).find(({ id }) => id === outboxId));
  return item;
}

export function useDraft(currentValues: () => unknown): Draft {
  const { name: screen, params } = useRoute();
  const item = useEditedItem();
  const [newId] = useState(() => item?.editor?.newId ?? randomUUID());
  const release = useRef<Draft["release"]>(undefined);

  useEffect(() => {
    if (!item) return;
    const letGo = outbox().hold(item.id);
    release.current = letGo;
    return () => void letGo();
  }, [item]);

  return {
    newId,
    itemId: item?.id,
    editor: () => ({ screen, params, newId, values: currentValues() }),
    release: () => release.current?.(),
  };
}
