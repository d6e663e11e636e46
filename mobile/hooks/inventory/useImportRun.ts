import type { ItemWrite } from "@hatchport/domain";
import { useEffect, useRef, useState } from "react";

import { commitItemWrites } from "@/services/inventory/itemWrites";

import { useSessionMutation } from "../useSessionMutation";

export interface ImportRun {
  /** A run that was stopped or that failed is `idle` again, and the preview then offers the remaining rows. */
  phase: "idle" | "saving" | "finished";
  savedCount: number;
  totalCount: number;
  error: Error | null;
  startImport(writes: ItemWrite[]): void;
  stopImport(): void;
}

/** Saves an import with progress. Leaving the screen stops it after the current batch. */
export function useImportRun(): ImportRun {
  const [savedCount, setSavedCount] = useState(0);
  const controller = useRef<AbortController>(undefined);
  const { mutate, variables, isPending, isSuccess, error } = useSessionMutation(
    (session, writes: ItemWrite[]) => {
      controller.current = new AbortController();
      setSavedCount(0);
      return commitItemWrites(session, writes, {
        signal: controller.current.signal,
        onProgress: setSavedCount,
      });
    },
    { hasInlineError: true },
  );
  useEffect(() => () => controller.current?.abort(), []);

  const totalCount = variables?.length ?? 0;
  const settledPhase = isSuccess && savedCount === totalCount ? "finished" : "idle";
  return {
    phase: isPending ? "saving" : settledPhase,
    savedCount,
    totalCount,
    error,
    startImport: mutate,
    stopImport: () => controller.current?.abort(),
  };
}
