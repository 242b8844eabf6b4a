/** What an admin manages. Each is also its path under /admin/. */
export const KINDS = ['news', 'articles', 'challenges', 'question-sets'] as const;
export type Kind = (typeof KINDS)[number];

/** In a browser the kind comes from the address, which may have been mistyped. */
export function kindOf(params: {kind?: string} | undefined): Kind {
  return KINDS.find(kind => kind === params?.kind) ?? 'news';
}
