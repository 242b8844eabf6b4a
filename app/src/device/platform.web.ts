export const serverUrl: string = window.location.origin;

/** A page belongs to the server that it came from. */
export const serverSchemes: string[] = [];

export const sleepsUnseen: boolean = true;

export const openSettings: (() => void) | null = null;

export const hasMapKey: boolean = true;

/** Asks the browser not to evict drafts and photos. Only HTTPS and localhost may ask. */
export async function requestPersistence(): Promise<boolean> {
  return window.isSecureContext && navigator.storage.persist();
}

export function deviceLanguage(): string {
  return navigator.language.replace(/-.*/, '');
}
