import { BusinessSignUpScreen } from "../../components/auth/business-sign-up-screen";
import { FindGroupScreen } from "../../components/auth/find-group-screen";
import { FoundGroupScreen } from "../../components/auth/found-group-screen";
import { WelcomeScreen } from "../../components/auth/welcome-screen";
import { MoreScreen } from "../../components/home/more-screen";
import { InviteScreen } from "../../components/members/invite-screen";
import { MemberScreen } from "../../components/members/member-screen";
import { MembersScreen } from "../../components/members/members-screen";
import { OutboxScreen } from "../../components/outbox/outbox-screen";
import { DeleteAccountScreen } from "../../components/settings/delete-account-screen";
import { GroupSettingsScreen } from "../../components/settings/group-settings-screen";
import { RenameScreen } from "../../components/settings/rename-screen";
import { SettingsScreen } from "../../components/settings/settings-screen";
import { screen } from "../screen-entry";

export const accountScreens = {
  Welcome: screen("join", WelcomeScreen, "newcomer"),
  FindGroup: screen("find-group", FindGroupScreen, "newcomer"),
  FoundGroup: screen("found-group", FoundGroupScreen, "newcomer"),
  BusinessSignUp: screen("business", BusinessSignUpScreen, "newcomer"),
  More: screen("", MoreScreen, "account"),
  Outbox: screen("outbox", OutboxScreen, "account"),
  Settings: screen("settings", SettingsScreen, "account"),
  Rename: screen("settings/name", RenameScreen, "account"),
  DeleteAccount: screen("settings/delete-account", DeleteAccountScreen, "account"),
  GroupSettings: screen("settings/group", GroupSettingsScreen, "admin"),
  Members: screen("members", MembersScreen, "admin"),
  Member: screen("members/:id", MemberScreen, "admin"),
  Invite: screen("invite", InviteScreen, "admin"),
};
