import { SignInScreen } from "../../components/auth/sign-in-screen";
import { LegalScreen } from "../../components/settings/legal-screen";
import { screen } from "../screen-entry";

export const publicScreens = {
  SignIn: screen("sign-in", SignInScreen, "public"),
  Legal: screen("legal/:page", LegalScreen, "public"),
};
