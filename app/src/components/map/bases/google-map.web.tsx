import { useEffect, useState, type ReactNode } from "react";
import type { GoogleMapProps } from "../../../utils/map/scene";

/** Fetches the library only now that it is wanted. If that fails, no tiles are reported and the sketch map stays. */
export function GoogleMap(props: GoogleMapProps): ReactNode {
  const [library, setLibrary] = useState<typeof import("./google-browser-map")>();
  useEffect(() => void import("./google-browser-map").then(setLibrary, () => undefined), []);
  return library && props.access ? <library.GoogleBrowserMap {...props} access={props.access} /> : null;
}
