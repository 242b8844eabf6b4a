/**
 * An effect can run before the phone has made the views of its render, and a scroll or a move of
 * focus sent then overtakes them. The first frame may fall due before they are handed over.
 */
export function onceMounted(task: () => void): void {
  requestAnimationFrame(() => requestAnimationFrame(task));
}
