import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { MINUTE_MS } from "@waidkreis/contracts/rules/time";
import { useAtom } from "jotai";
import { useState } from "react";
import { signInRequestAtom } from "../../atoms/link-atoms";

/** The address that an unexpired sign-in mail was requested for, and its setter. */
export function useMailedAddress(): [string | undefined, (email: string | undefined) => void] {
  const [request, setRequest] = useAtom(signInRequestAtom);
  const [mountedAt] = useState(Date.now);

  function setMailedAddress(email: string | undefined): void {
    setRequest(email ? { email, expiresAt: Date.now() + LIMITS.signInMinutes * MINUTE_MS } : null);
  }

  return [request && request.expiresAt > mountedAt ? request.email : undefined, setMailedAddress];
}
