import { useNavigation, useRoute } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useRef, useState } from "react";
import { outbox, outboxItemsAtom } from "../../atoms/outbox-atoms";
import { store } from "../../atoms/store";
import type { FormBackup } from "../../services/form-backup";
import type { OutboxItem } from "../../services/outbox/outbox-item";
import { useNavigate } from "../routing/use-navigate";
import { useRecoveredForm } from "./use-form-recovery";

/** Ties a form to the outbox item that it makes, or that it was opened to edit. */
export interface Draft {
  /** The id for the record that the form creates. It is the same on every try. */
  newId: string;
  /** Set when the form was opened from the outbox. */
  itemId?: string;
  /** Set when the form was reopened after Android destroyed the app. */
  backup?: FormBackup;
  editor(): NonNullable<OutboxItem["editor"]>;
  release(): Promise<unknown> | undefined;
  isFormMounted(): boolean;
}

/** The outbox item that this screen was opened to edit. */
export function useEditedItem(): OutboxItem | undefined {
  const { outboxId } = (useRoute().params ?? {}) as { outboxId?: string };
  const [item] = useState(() => store.get(outboxItemsAtom).find(({ id }) => id === outboxId));
  return item;
}

export function useDraft(currentValues: () => unknown, isDirty: boolean): Draft {
  const navigation = useNavigation();
  const { back } = useNavigate();
  const { name: screen, params } = useRoute();
  const item = useEditedItem();
  const backup = useRecoveredForm();
  const [newId] = useState(() => item?.editor?.newId ?? randomUUID());
  const release = useRef<Draft["release"]>(undefined);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  useEffect(() => {
    if (!item) return;
    const letGo = outbox().hold(item.id);
    release.current = letGo;
    return () => void letGo();
  }, [item]);

  // The form keeps its item from being sent, so an unchanged one closes when the user switches tabs.
  useEffect(() => {
    if (item && !isDirty) return navigation.getParent()?.addListener("blur", back);
  }, [item, isDirty, navigation, back]);

  return {
    newId,
    itemId: item?.id,
    backup,
    editor: () => ({ screen, params, newId, values: currentValues() }),
    release: () => release.current?.(),
    isFormMounted: () => isMounted.current,
  };
}
