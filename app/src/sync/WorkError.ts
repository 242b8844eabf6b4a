/** Why something could not be done on the device. Nothing was changed. */
export class WorkError extends Error {
  readonly code: 'storage_full' | 'incomplete_audit' | 'too_large' | 'location_has_work' | 'gone';

  constructor(code: WorkError['code'], cause?: unknown) {
    super(`The change was not made: ${code}`, {cause});
    this.code = code;
  }
}
