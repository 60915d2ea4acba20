import type { AppDriver, InputFile } from '../browser/app-driver';
import { addSources, createCorpus, embedCorpus } from '../browser/flows';

/** From Corpus List to Search Test of a new, embedded corpus. */
export async function openSearchTest(app: AppDriver, files: readonly InputFile[]): Promise<void> {
  await createCorpus(app, 'Field Notes');
  await addSources(app, files);
  await embedCorpus(app);
  await app.press('Search Test');
}

/** Starts and ends on Search Test. Clearing the field first removes the previous query's results. */
export async function searchFor(app: AppDriver, query: string): Promise<void> {
  await app.enterText('Search', '');
  await app.waitForText('Search like a reader');
  await app.enterText('Search', query);
  await app.waitForText(/^Top \d+ of/);
}

/** From Search Test to the Passage of the best result. */
export async function openBestResult(app: AppDriver): Promise<void> {
  await app.press(/^Result 1:/);
  await app.getControl('Copy with citation').waitFor();
}
