import {deriveFollowUps, type Answer, type AnswerValue, type Category, type Spot} from '../src';

export interface Walk {
  /** Category keys. By default, all that apply to a hospital. */
  only?: string[];
  /** Spot names by category. A name gives the same id in every audit. */
  spots?: Record<string, string[]>;
  /** By `key@Spot name`, or by key for every spot. */
  answers?: Record<string, AnswerValue | Partial<Answer>>;
  /** The answer to everything else. */
  otherwise?: AnswerValue;
}

const ids: Record<string, string> = {};
const idOf = (name: string) => (ids[name] ??= crypto.randomUUID());

/** A hospital's answers as the app would send them, with follow-ups derived. */
export function surveyed(all: readonly Category[], walk: Walk = {}) {
  const {only, answers: given = {}, otherwise = 'yes'} = walk;
  const categories = all.filter(({key, appliesTo}) =>
    only ? only.includes(key) : appliesTo.includes('hospital'),
  );
  const spots: Spot[] = categories.flatMap(({key}) =>
    (walk.spots?.[key] ?? []).map(name => ({id: idOf(key + name), categoryKey: key, name})),
  );
  const answers = categories.flatMap(category => {
    const own = spots.filter(({categoryKey}) => categoryKey === category.key);
    return (own.length > 0 ? own : [undefined]).flatMap(spot => {
      const entered = (key: string) => {
        const answer = given[`${key}@${spot?.name}`] ?? given[key] ?? {};
        return {value: otherwise, ...(typeof answer === 'string' ? {value: answer} : answer)};
      };
      const derived = deriveFollowUps(category, key => entered(key).value);
      return category.questions.map(({key}): Answer => ({
        questionKey: key,
        categoryKey: category.key,
        spotId: spot?.id,
        ...entered(key),
        value: (derived.get(key) ?? entered(key)).value,
      }));
    });
  });
  return {categoryKeys: categories.map(({key}) => key), spots, answers};
}
