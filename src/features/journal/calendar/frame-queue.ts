const MAX_TASKS_PER_FRAME = 2;

const pendingTasks = new Set<() => void>();
let frameId = 0;

function runNextTasks(): void {
  for (const task of Array.from(pendingTasks).slice(0, MAX_TASKS_PER_FRAME)) {
    pendingTasks.delete(task);
    task();
  }
  if (pendingTasks.size > 0) frameId = requestAnimationFrame(runNextTasks);
}

/** Runs `task` in a later frame, after the tasks before it. Returns the function that cancels it. */
export function enqueueFrameTask(task: () => void): () => void {
  if (pendingTasks.size === 0) frameId = requestAnimationFrame(runNextTasks);
  pendingTasks.add(task);

  return () => {
    pendingTasks.delete(task);
    if (pendingTasks.size === 0) cancelAnimationFrame(frameId);
  };
}
