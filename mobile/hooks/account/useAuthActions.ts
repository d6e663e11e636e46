import type { Credentials } from "@hatchport/domain";
import { useMutation } from "@tanstack/react-query";

import { requestPasswordReset, signIn, signOut, signUp } from "@/services/account/authService";

import { usePorts } from "../useAppContext";
import { useLanguage } from "../useLanguage";
import { useSessionMutation, type Mutation } from "../useSessionMutation";

const AUTH_ACTIONS = { signIn, signUp };

export type AuthMode = keyof typeof AUTH_ACTIONS;

export function useAuthenticate(mode: AuthMode): Mutation<Credentials> {
  const { auth } = usePorts().firebase;
  return useMutation({ mutationFn: (credentials) => AUTH_ACTIONS[mode](auth, credentials) });
}

export function usePasswordReset(): Mutation<string> {
  const { auth } = usePorts().firebase;
  const language = useLanguage();
  return useMutation({ mutationFn: (email) => requestPasswordReset(auth, email, language) });
}

export function useSignOut(): Mutation {
  return useSessionMutation(signOut);
}
