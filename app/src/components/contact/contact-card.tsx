import type { Contact } from "@waidkreis/contracts/schemas/contacts";
import type { ReactNode } from "react";
import { AppText } from "../common/app-text";
import { Avatar } from "../common/avatar";
import { Card } from "../common/card";
import { Column, Row } from "../common/layout";
import { LinkedText } from "../common/linked-text";
import { ReachButtons } from "./reach-buttons";

interface Props {
  contact: Contact;
  /** Above the name, where no heading says who this is. */
  caption?: string;
  action?: ReactNode;
}

export function ContactCard({ contact: { name, note, phone, email }, caption, action }: Props): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Column gap="none" grow>
          {caption ? <AppText variant="label">{caption}</AppText> : null}
          <AppText variant="strong">{name}</AppText>
        </Column>
        {action}
      </Row>
      {note ? <LinkedText text={note} /> : null}
      <ReachButtons phone={phone} email={email} />
    </Card>
  );
}
