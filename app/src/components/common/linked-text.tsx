import { tokenize } from "linkifyjs";
import type { ReactNode } from "react";
import { Linking, Platform, StyleSheet } from "react-native";
import { notifyFailure } from "../../atoms/feedback-atoms";
import { AppText } from "./app-text";

const SAFE_TARGET = /^(https?|mailto):/i;

function linkProps(href: string): object {
  return Platform.OS === "web"
    ? { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } }
    : { onPress: () => Linking.openURL(href).catch(notifyFailure) };
}

/** A user's text, in which web and e-mail addresses can be tapped. */
export function LinkedText({ text }: { text: string }): ReactNode {
  return (
    <AppText selectable>
      {tokenize(text).map((token) => {
        const href = token.toHref("https");
        if (!token.isLink || !SAFE_TARGET.test(href)) return token.toString();
        return (
          <AppText key={token.startIndex()} role="link" color="primary" style={styles.link} {...linkProps(href)}>
            {token.toString()}
          </AppText>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
