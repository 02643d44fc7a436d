import { storedAtom } from "./stored-atom";

export const calendarViewAtom = storedAtom<"list" | "month">("calendarView", "list");
