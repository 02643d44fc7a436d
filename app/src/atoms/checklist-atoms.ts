import { storedAtom } from "./stored-atom";

/** The group whose checklist was put away on this device: not every group has stands or targets. */
export const checklistHiddenForAtom = storedAtom("checklist-hidden-for", "");
