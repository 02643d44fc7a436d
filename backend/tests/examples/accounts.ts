import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { memberRoutes } from "@waidkreis/contracts/routes/members";

export default async function accounts({ group, addMember }) {
  const { id } = await addMember({}, { status: "pending" });
  const displayName = "Karl Vogt";
  return [
    [accountRoutes.requestLink, { body: { email: "karl@waidkreis.test" } }],
    [accountRoutes.verify, { body: { token: "never-issued" } }],
    [accountRoutes.update, { body: { displayName } }],
    [accountRoutes.becomeAdvertiser, { body: { displayName } }],
    [groupRoutes.search, { query: { search: "Eichen" } }],
    [groupRoutes.create, { body: { displayName, name: "Revier Moorkamp", type: "district" } }],
    [groupRoutes.join, { body: { displayName, inviteCode: group.inviteCode } }],
    [groupRoutes.update, { body: { name: "Hegering Eichengrund", timeZone: "Europe/Berlin", seasonStartMonth: 4 } }],
    [memberRoutes.update, { params: { id }, body: { status: "active" } }],
    [memberRoutes.get, { params: { id } }],
    [memberRoutes.decline, { params: { id } }],
    [memberRoutes.approve, { body: { ids: [id] } }],
    [memberRoutes.invite, { body: { items: [{ email: "gast@waidkreis.test", name: displayName }] } }],
  ];
}
