import {nearestFirst, type Location, type Point} from '@audit/core';

export const NEAREST = 100;
/** An admin who has imported a district owns all of it. */
export const MOST_OWN = 500;

interface Whose {
  userId: string;
  /** The locations of this device's drafts and audits, the most recent first. */
  workedAt: readonly string[];
  opened: readonly string[];
  /** Where the device last was. */
  near: Point | undefined;
}

/** The locations whose records are kept, the most urgent first. One with no audit needs no record. */
export function chooseKept(byId: ReadonlyMap<string, Location>, whose: Whose): Location[] {
  const {userId, workedAt, opened} = whose;
  const audited = [...byId.values()].filter(({auditCount}) => auditCount > 0).reverse();
  const named = (ids: readonly string[]): Location[] => ids.flatMap(id => byId.get(id) ?? []);
  const own = [
    ...new Set([...named(workedAt), ...audited.filter(one => one.createdBy === userId)]),
  ];
  const near = whose.near ?? own[0];
  const nearest = near
    ? nearestFirst(audited, near)
        .slice(0, NEAREST)
        .map(({place}) => place)
    : audited.slice(0, NEAREST);
  const all = new Set([...named(opened), ...own.slice(0, MOST_OWN), ...nearest]);
  return [...all].filter(({auditCount}) => auditCount > 0);
}
