const SENTENCES = [
  'The tide leaves the upper marsh twice a month, and the plants there have learned to wait for it.',
  'Few of the seedlings that appear in April survive to the end of their first summer.',
  'We counted the nests from the sea wall, so that the birds were never put off their eggs.',
  'Where two species compete for the same mud, the one that tolerates salt holds the lower ground.',
  'A hard winter does more to thin the flocks than all their predators together.',
  'The oldest hedges follow boundaries that were drawn before any map of the parish.',
  'Each creek carries a little silt inland, and in a century the whole shore has risen by a hand.',
  'It is easy to record what is rare and to forget what is common until it has gone.',
  'The first swallows arrive within the same ten days, whatever the weather has been.',
  'Food sets the limit to their numbers, though it is seldom hunger that is seen to kill them.',
  'An observation without a date and a place is only an anecdote.',
  'By midsummer the ditches are so thick with reed that the water can be heard but not seen.',
  'Grazing keeps the coarse grasses down and gives the smaller flowers their light.',
  'The same field, walked every week for a year, teaches more than a dozen distant journeys.',
  'Young birds leave weeks after their parents, and yet they find the same wintering grounds.',
  'After the flood the worms returned first, then the waders that feed on them.',
  'No two surveys agree exactly, and the difference between them is itself worth keeping.',
  'Oak supports more kinds of insect than any other tree in the valley.',
  'The frost lies longest in the hollows, where spring is a fortnight behind the slopes.',
  'Seeds can lie in the soil for decades and still answer the first turn of the plough.',
  'What looks like still water at dusk is crossed all night by hunting bats.',
  'A notebook should be written on the spot, because memory tidies what it keeps.',
  'The dunes move east by a few paces each year and bury the pines as they go.',
];

/** Returns one paragraph for each of `sentenceCounts`. The same `seed` gives the same text. */
export function createDemoParagraphs(seed: number, sentenceCounts: readonly number[]): string[] {
  return sentenceCounts.map((sentenceCount, paragraphIndex) => {
    // The number of sentences is prime, so no stride repeats a sentence within a paragraph.
    const stride = 1 + ((seed + paragraphIndex) % (SENTENCES.length - 1));
    const firstIndex = seed * 7 + paragraphIndex * 5;
    return Array.from(
      { length: sentenceCount },
      (_, index) => SENTENCES[(firstIndex + index * stride) % SENTENCES.length],
    ).join(' ');
  });
}
