/** A browser makes no copy of what is picked or saved. */
export async function sweepLeftovers(): Promise<void> {}
