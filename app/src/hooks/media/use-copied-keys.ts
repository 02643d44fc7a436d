import { useEffect, useState } from "react";
import { copiedKeys } from "../../services/media-copies";
import { useScreenFocused } from "../routing/use-screen-focused";

/** The keys of the files that read without a connection, as of when the screen came to the front. */
export function useCopiedKeys(): Set<string> {
  const focused = useScreenFocused();
  const [keys, setKeys] = useState(new Set<string>());
  useEffect(() => {
    if (focused) void copiedKeys().then(setKeys);
  }, [focused]);
  return keys;
}
