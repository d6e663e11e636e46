import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { Session } from "@/services/session";
import { getErrorText } from "@/utils/errorText";

import { useSession } from "./useAppContext";
import { showToast } from "./useOverlays";

export type Mutation<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

/** Wraps a service function. A failure is shown as a toast, unless the form shows `error` itself. */
export function useSessionMutation<Input = void, Result = void>(
  mutate: (session: Session, input: Input) => Promise<Result>,
  { hasInlineError = false } = {},
): Mutation<Input, Result> {
  const session = useSession();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (input: Input) => mutate(session, input),
    onError(error) {
      if (!hasInlineError) showToast({ message: getErrorText(error, t), isError: true });
    },
  });
}
