import { atom, useAtomValue, useSetAtom } from "jotai";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const openModalCountAtom = atom(0);

/**
 * Hides `children` from VoiceOver and TalkBack while a `ModalPortal` is mounted. `aria-modal` does that only in
 * browsers: Android ignores it, and iOS applies it to sibling views.
 */
export function ModalHost({ children }: PropsWithChildren): ReactNode {
  const hasOpenModal = useAtomValue(openModalCountAtom) > 0;
  return (
    <Portal.Host>
      {/* Without `collapsable={false}`, toggling `aria-hidden` would reparent the native screens. */}
      <View collapsable={false} aria-hidden={hasOpenModal && Platform.OS !== "web"} style={styles.fill}>
        {children}
      </View>
    </Portal.Host>
  );
}

/** Renders `children` above the content of the nearest `ModalHost`. */
export function ModalPortal({ children }: PropsWithChildren): ReactNode {
  const setOpenModalCount = useSetAtom(openModalCountAtom);
  useEffect(() => {
    setOpenModalCount((count) => count + 1);
    return () => setOpenModalCount((count) => count - 1);
  }, [setOpenModalCount]);
  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
