import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { InboxScreen } from "../../components/notices/inbox-screen";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const noticeScreens = { Inbox: screen("notices", InboxScreen) };

export const noticePreload: Preload = () => [preloadList(noticeRoutes.list)];
