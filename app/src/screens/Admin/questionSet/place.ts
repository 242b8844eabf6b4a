/** A category of the set, or one of its questions, by position. */
export interface Place {
  category: number;
  question?: number;
  /** The name of the field to start at. */
  field?: string;
}

/** Where the field of this name is. Undefined for the set as a whole. */
export function placeOf(name: string): Place | undefined {
  const [, category, question] = /^categories\.(\d+)(?:\.questions\.(\d+))?/.exec(name) ?? [];
  if (category === undefined) return undefined;
  return {
    category: Number(category),
    question: question === undefined ? undefined : Number(question),
    field: name,
  };
}

/** The form's list that holds a place, and its position there. */
export function listOf({category, question}: Place): {list: string; index: number} {
  return question === undefined
    ? {list: 'categories', index: category}
    : {list: `categories.${category}.questions`, index: question};
}
