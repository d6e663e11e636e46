import { getFunctions } from "firebase-admin/functions";

import { getAdminApp } from "../common/adminApp";

export const REPLAY_TASK_NAME = "composeReplay";
export const MAX_TASK_ATTEMPTS = 3;
export const TASK_TIMEOUT_SECONDS = 1800;

export type ReplayTask =
  { type: "segment"; streamId: string; segmentIndex: number } | { type: "assemble"; streamId: string };

export async function enqueueReplayTasks(tasks: ReplayTask[]): Promise<void> {
  const queue = getFunctions(getAdminApp()).taskQueue<ReplayTask>(REPLAY_TASK_NAME);
  await Promise.all(
    tasks.map((task) => queue.enqueue(task, { dispatchDeadlineSeconds: TASK_TIMEOUT_SECONDS })),
  );
}
