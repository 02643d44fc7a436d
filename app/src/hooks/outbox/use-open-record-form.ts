import { outboxItemsAtom, outboxProgressAtom } from "../../atoms/outbox-atoms";
import { store } from "../../atoms/store";
import type { ScreenName } from "../../navigation/screens";
import { subjectOf } from "../../services/outbox/outbox-item";
import { useNavigate } from "../routing/use-navigate";

/**
 * Opens the form `screen` for the record `id`. A queued edit of that record is reopened instead:
 * a second edit would start from the server's version and overwrite the first.
 */
export function useOpenRecordForm(): (screen: ScreenName, id: string) => void {
  const { open } = useNavigate();
  return (screen, id) => {
    const queuedEdit = store
      .get(outboxItemsAtom)
      .find((item) => item.editor?.screen === screen && subjectOf(item) === id);
    if (!queuedEdit) return open(screen, { id } as never);

    // An item that may have reached the server cannot be replaced. The outbox screen shows its state.
    const isSending = store.get(outboxProgressAtom)[queuedEdit.id] !== undefined;
    if (isSending || queuedEdit.fateUnknown) return open("Outbox");
    open(screen, { id, outboxId: queuedEdit.id } as never);
  };
}
