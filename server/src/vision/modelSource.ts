export const DEFAULT_MODEL = 'google/siglip2-base-patch16-224';
export const HUB_URL = 'https://huggingface.co';

export interface ModelSource {
  /** A folder, or a name such as `google/siglip2-base-patch16-224`. */
  model: string;
  dataDir: string;
  hubUrl: string;
}
