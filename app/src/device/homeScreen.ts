/** Opens the browser's own dialog for adding the app. False where there is none. */
export async function promptForHomeScreen(): Promise<boolean> {
  return false;
}
