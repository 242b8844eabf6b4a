interface InstallEvent extends Event {
  prompt(): Promise<unknown>;
}

/** Only Chromium raises this event, and each one can prompt once. */
let offer: InstallEvent | undefined;
addEventListener('beforeinstallprompt', event => (offer = event as InstallEvent));

export async function promptForHomeScreen(): Promise<boolean> {
  const event = offer;
  offer = undefined;
  await event?.prompt();
  return !!event;
}
