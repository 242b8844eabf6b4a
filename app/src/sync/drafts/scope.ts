import type {QuestionSet} from '@audit/core';
import type {Draft} from './shape';

/** `no`: needed but missing. `na`: not needed here. `out`: not checked today. */
export type Inclusion = 'asked' | 'no' | 'na' | 'out';

/** How an audit takes each category, by its key. One that is not named is left out. */
export type Scope = ReadonlyMap<string, Inclusion>;

type StoredScope = Pick<Draft, 'categoryKeys' | 'absent'>;

export function asking(categoryKeys: readonly string[]): Map<string, Inclusion> {
  return new Map(categoryKeys.map(key => [key, 'asked']));
}

export function scopeIn({categoryKeys, absent = {}}: StoredScope): Scope {
  return new Map([...asking(categoryKeys), ...Object.entries(absent)]);
}

/** Undefined if nothing would be asked. */
export function scopeOf(set: QuestionSet, scope: Scope): StoredScope | undefined {
  const categoryKeys: string[] = [];
  const absent: [string, 'no' | 'na'][] = [];
  for (const {key} of set.categories) {
    const inclusion = scope.get(key) ?? 'out';
    if (inclusion !== 'out') categoryKeys.push(key);
    if (inclusion === 'no' || inclusion === 'na') absent.push([key, inclusion]);
  }
  if (absent.length === categoryKeys.length) return undefined;
  return {categoryKeys, absent: absent.length > 0 ? Object.fromEntries(absent) : undefined};
}
