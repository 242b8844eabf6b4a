/** A page's elements exist by the time an effect runs. */
export function onceMounted(task: () => void): void {
  task();
}
