import type { Server } from "@waidkreis/backend/src/server";
import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import type { Group } from "@waidkreis/contracts/schemas/groups";
import type { MemberChanges } from "@waidkreis/contracts/schemas/members";
import { randomBytes, randomUUID } from "node:crypto";
import { callerFor, type Caller } from "./caller";
import { secretsIn, type Mailbox } from "./mailbox";

export interface Person extends Caller {
  id: string;
  email: string;
  token: string;
}

interface Identity {
  email?: string;
  displayName?: string;
}

export interface FoundedGroup {
  group: Group;
  admin: Person;
  /** Joins by invite code. The admin then applies `changes`, by default an approval. */
  addMember(identity?: Identity, changes?: MemberChanges): Promise<Person>;
}

/** Makes people and groups the way users do: through the API and the mailed link. */
export interface People {
  nobody: Caller;
  signIn(email?: string): Promise<Person>;
  foundGroup(founder?: Identity & Partial<Pick<Group, "name" | "type">>): Promise<FoundedGroup>;
  addAdvertiser(identity?: Identity): Promise<Person>;
}

export function peopleOf(server: Server, mailbox: Mailbox): People {
  const nobody = callerFor(server);

  async function signIn(email = `${randomUUID()}@waidkreis.test`): Promise<Person> {
    // Each person has a network address of their own, so a crowd does not meet the limit for one.
    const remoteAddress = `127.${randomBytes(3).join(".")}`;
    const { method, path } = accountRoutes.requestLink;
    const mail = await mailbox.after(email, () =>
      server.app.inject({ method, url: `/api${path}`, payload: { email }, remoteAddress }),
    );
    const { token, user } = await nobody.call(accountRoutes.verify, { body: { token: secretsIn(mail).token } });
    return { ...callerFor(server, token), id: user.id, email, token };
  }

  return {
    nobody,
    signIn,
    async foundGroup({
      email,
      displayName = "Heinrich Brandt",
      name = "Hegering Eichengrund",
      type = "association",
    } = {}) {
      const admin = await signIn(email);
      const group = await admin.call(groupRoutes.create, { body: { displayName, name, type } });
      return {
        group,
        admin,
        async addMember({ email, displayName = "Gisela Müller" } = {}, changes = { status: "active" }) {
          const member = await signIn(email);
          await member.call(groupRoutes.join, { body: { displayName, inviteCode: group.inviteCode ?? "" } });
          await admin.call(memberRoutes.update, { params: { id: member.id }, body: changes });
          return member;
        },
      };
    },
    async addAdvertiser({ email, displayName = "Landhandel Voß" } = {}) {
      const advertiser = await signIn(email);
      await advertiser.call(accountRoutes.becomeAdvertiser, { body: { displayName } });
      return advertiser;
    },
  };
}
