import type {Detection, ServerSettings} from '@audit/core';

/** Finds accessibility features in a photo. */
export interface Analyser {
  state(): ServerSettings['analysis'];
  /** Rejects with a Refusal to say "not now"; any other rejection marks the photo as failed. */
  analyse(jpeg: Buffer): Promise<Detection[]>;
  close(): Promise<void>;
}
