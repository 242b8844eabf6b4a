import {
  articleInputSchema,
  challengeInputSchema,
  newsInputSchema,
  type ArticleInput,
  type ChallengeInput,
  type LocalizedText,
  type NewsInput,
} from '@audit/core';
import {textInput, textValues, type Rules} from '../form/check';

export function postValues(post?: NewsInput): NewsInput {
  return {title: textValues(post?.title), body: textValues(post?.body)};
}

function postInput<Post extends NewsInput>(post: Post): Post {
  return {...post, title: textInput(post.title), body: textInput(post.body)};
}

export const NEWS_RULES: Rules<NewsInput, NewsInput> = {
  schema: newsInputSchema,
  toInput: postInput,
};
export const ARTICLE_RULES: Rules<ArticleInput, ArticleInput> = {
  schema: articleInputSchema,
  toInput: postInput,
};

type ChallengeValues = {title: LocalizedText} & Record<
  'startsAt' | 'endsAt' | 'goalCount' | 'locationType',
  string
>;

function typedDate(time: string | undefined): string {
  if (!time) return '';
  const local = new Date(time);
  return `${local.getDate()}/${local.getMonth() + 1}/${local.getFullYear()}`;
}

export function challengeValues(challenge?: ChallengeInput): ChallengeValues {
  return {
    title: textValues(challenge?.title),
    startsAt: typedDate(challenge?.startsAt),
    endsAt: typedDate(challenge?.endsAt),
    goalCount: String(challenge?.goalCount ?? ''),
    locationType: challenge?.locationType ?? 'any',
  };
}

/** A challenge covers whole days on the admin's clock. A date that was left alone keeps its exact time. */
export function challengeRules(stored?: ChallengeInput): Rules<ChallengeValues, ChallengeInput> {
  return {
    schema: challengeInputSchema,
    toInput(values, read) {
      const time = (name: 'startsAt' | 'endsAt', clock: string): string | undefined => {
        if (values[name] === typedDate(stored?.[name])) return stored?.[name];
        const date = read.date(name, values[name]);
        return date && new Date(`${date}T${clock}`).toISOString();
      };
      return {
        title: textInput(values.title),
        startsAt: time('startsAt', '00:00:00'),
        endsAt: time('endsAt', '23:59:59.999'),
        goalCount: read.number('goalCount', values.goalCount),
        locationType: values.locationType === 'any' ? null : values.locationType,
      };
    },
  };
}

function fieldsOf(values: object, prefix = ''): [name: string, value: string][] {
  return Object.entries(values).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + name, value]] : fieldsOf(value, `${prefix}${name}.`),
  );
}

/** The fields of a form that differ, each with its later value. */
export function changedFields(before: object, after: object): [name: string, value: string][] {
  const earlier = new Map(fieldsOf(before));
  return fieldsOf(after).filter(([name, value]) => earlier.get(name) !== value);
}
