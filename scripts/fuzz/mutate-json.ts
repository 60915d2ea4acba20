import { EDGE_NUMBERS, EDGE_TEXTS } from './edge-values';
import type { Random } from './random';

type Container = Record<string, unknown>;

interface Member {
  container: Container;
  key: string;
}

function listMembers(value: unknown): Member[] {
  if (typeof value !== 'object' || value === null) return [];
  const container = value as Container;
  return Object.keys(container).flatMap((key) => [{ container, key }, ...listMembers(container[key])]);
}

function pickSameType(value: unknown, random: Random): unknown {
  if (typeof value === 'number')
    return random.pickItem([value + 1, value - 1, random.pickItem(EDGE_NUMBERS)]);
  if (typeof value === 'string') return random.pickItem(['', value]) + random.pickItem(EDGE_TEXTS);
  if (Array.isArray(value))
    return random.pickItem([[], value.slice(1), [...value].reverse(), value.concat(value)]);
  return !value;
}

function mutateOnce(root: object, random: Random): object {
  const copy: object = JSON.parse(JSON.stringify(root));
  const members = listMembers(copy);
  if (members.length === 0) return copy;
  const { container, key } = random.pickItem(members);
  const sibling = random.pickItem(members.filter((member) => member.key === key));

  random.pickItem([
    () => (container[key] = pickSameType(container[key], random)),
    () => (container[key] = pickSameType(container[key], random)),
    // The value of the same field elsewhere makes repeated ids and wrong references.
    () => (container[key] = JSON.parse(JSON.stringify(sibling.container[sibling.key]))),
    () => (container[key] = random.pickItem([null, [], {}, '', 0, true])),
    () => (Array.isArray(container) ? container.splice(Number(key), 1) : delete container[key]),
  ])();
  return copy;
}

/** Returns a copy of a JSON value with changed members. It need no longer be of the same type. */
export function mutateJson(value: object, random: Random): object {
  return random.repeatMutation(value, (current) => mutateOnce(current, random));
}
