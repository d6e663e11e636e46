import type { User } from "@hatchport/domain";
import { useContext, type Context } from "react";

import { ProfileContext, SessionContext } from "@/context/AccountContext";
import { PortsContext } from "@/context/PortsContext";
import type { Session } from "@/services/session";
import type { AppPorts } from "@/types/ports";

function useRequiredContext<Value>(context: Context<Value | undefined>, contextName: string): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error(`${contextName} has no value on this route`);
  return value;
}

export function usePorts(): AppPorts {
  return useRequiredContext(PortsContext, "PortsContext");
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, "SessionContext");
}

/** Returns the signed-in user's profile. */
export function useProfile(): User {
  return useRequiredContext(ProfileContext, "ProfileContext");
}
