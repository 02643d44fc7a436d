import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { postKind } from "@waidkreis/contracts/schemas/board";
import { BoardScreen } from "../../components/board/board-screen";
import { PostFormScreen } from "../../components/board/post-form-screen";
import { PostScreen } from "../../components/board/post-screen";
import { ReelsScreen } from "../../components/board/reels/reels-screen";
import { RegisterScreen } from "../../components/board/register/register-screen";
import { preloadList, type Preload } from "../../hooks/data/preload";
import { screen } from "../screen-entry";

export const boardScreens = {
  Board: screen("", BoardScreen),
  NewPost: screen("entries/new", PostFormScreen),
  Post: screen("entries/:id", PostScreen),
  EditPost: screen("entries/:id/edit", PostFormScreen),
  Reels: { ...screen("reels/:id", ReelsScreen), immersive: true },
  Register: screen("register", RegisterScreen, "admin"),
};

export const boardPreload: Preload = () => [
  ...postKind.options.map((kind) => preloadList(boardRoutes.list, { query: { kind } })),
  preloadList(boardRoutes.sightings),
  preloadList(boardRoutes.register),
];
