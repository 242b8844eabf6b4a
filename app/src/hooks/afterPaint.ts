const waiting = new Set<() => void>();

function runWaiting(): void {
  const tasks = [...waiting];
  waiting.clear();
  for (const task of tasks) task();
}

/** Runs a task once the next frame has been drawn, together with all others that wait for it. */
export function afterPaint(task: () => void): void {
  if (waiting.size === 0) requestAnimationFrame(() => setTimeout(runWaiting));
  waiting.add(task);
}
