import { AppText } from "@waidkreis/app/src/components/common/app-text";
import { Button } from "@waidkreis/app/src/components/common/button";
import { Column, Row } from "@waidkreis/app/src/components/common/layout";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { TEST_LOGINS } from "../demo/cast";
import { serverUrl } from "./server-url";

/** Each button has the server request a real sign-in link, and takes the token from the mail. */
export function TestLogins({ onToken }: { onToken(token: string): Promise<void> }): ReactNode {
  async function signInAs(email: string): Promise<void> {
    const response = await fetch(`${serverUrl}/dev/link/${email}`, { method: "POST" });
    await onToken(await response.text());
  }

  return (
    <Column gap="sm">
      <AppText variant="label">Testzugänge</AppText>
      <Row wrap>
        {TEST_LOGINS.map(({ label, email }) => (
          <Button key={email} grow look="secondary" label={label} onPress={() => signInAs(email)} />
        ))}
        <Button
          grow
          look="quiet"
          icon="email-outline"
          label="Postfach"
          onPress={() => Linking.openURL(`${serverUrl}/dev/mailbox`)}
        />
      </Row>
    </Column>
  );
}
