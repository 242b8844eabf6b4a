/** Why a file of work was not opened or made. Nothing was changed. */
export class WorkFileError extends Error {
  readonly reason: 'not_work' | 'damaged' | 'other_account' | 'too_large' | 'newer';

  constructor(reason: WorkFileError['reason'], cause?: unknown) {
    super(`The file of work was refused: ${reason}`, {cause});
    this.reason = reason;
  }
}
