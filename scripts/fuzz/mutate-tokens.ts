import type { Random } from './random';

export interface TokenGrammar {
  /** A global pattern whose matches together are the whole text. */
  token: RegExp;
  /** Tokens of the format that the valid input lacks. */
  dictionary: readonly string[];
}

const MAX_TEXT_LENGTH = 200_000;

function mutateOnce(text: string, { token, dictionary }: TokenGrammar, random: Random): string {
  const tokens: string[] = text.match(token) ?? [''];
  const index = random.pickInteger(tokens.length);
  const similarTokens = tokens.filter((other) => other[0] === tokens[index][0]);
  const run = tokens.slice(index, index + 1 + random.pickInteger(6));

  random.pickItem([
    () => tokens.splice(index, run.length),
    () => tokens.splice(index, 1, random.pickItem(dictionary)),
    () => tokens.splice(index, 0, random.pickItem(dictionary)),
    () => tokens.splice(index, 1, random.pickItem(similarTokens)),
    () => tokens.splice(random.pickInteger(tokens.length), 0, ...run),
    () => tokens.splice(index, 0, run.join('').repeat(random.pickItem([1, 3, 300]))),
  ])();
  return tokens.join('').slice(0, MAX_TEXT_LENGTH);
}

/** Deletes, replaces, moves and repeats whole tokens, so that most of the syntax stays valid. */
export function mutateTokens(text: string, grammar: TokenGrammar, random: Random): string {
  return random.repeatMutation(text, (current) => mutateOnce(current, grammar, random));
}
