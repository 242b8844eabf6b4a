export function LocationSync(): null {
  return null;
}
