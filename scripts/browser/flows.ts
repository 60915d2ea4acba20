import type { AppDriver, InputFile } from './app-driver';

/** From Corpus List to the new corpus's Corpus Detail. */
export async function createCorpus(app: AppDriver, title: string, description: string = ''): Promise<void> {
  await app.press('Create');
  await app.enterText('Title', title);
  await app.enterText('Description', description);
  await app.page.getByRole('dialog').getByRole('button', { name: 'Create' }).click();
  await app.waitForText('Import a PDF or EPUB to begin');
}

/** From Corpus Detail to Extraction. */
export async function importDocument(app: AppDriver, file: InputFile): Promise<void> {
  await app.chooseFiles('Import', [file]);
  await app.page.waitForURL(/\/extraction/);
}

/** From Extraction to Source Detail. */
export async function saveExtraction(app: AppDriver): Promise<void> {
  await app.press('Save');
  await app.getControl('Re-extract').waitFor();
}

/** Imports and extracts each file. Starts and ends on Corpus Detail. */
export async function addSources(app: AppDriver, files: readonly InputFile[]): Promise<void> {
  for (const file of files) {
    await importDocument(app, file);
    await saveExtraction(app);
    await app.goBack();
  }
}

/** Starts and ends on Corpus Detail. */
export async function embedCorpus(app: AppDriver): Promise<void> {
  await app.press(/^Embed [\d,]+ chunks?$/);
  await app.waitForText('Everything is embedded');
  await app.goBack();
}

/** Starts and ends on Corpus Detail. Returns the bundle that was shared. */
export async function exportCorpus(app: AppDriver, changelog: string = ''): Promise<InputFile> {
  await app.press('Export');
  await app.enterText('Changelog', changelog);
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Sign and export')]);
  const bytes = Buffer.concat(await (await download.createReadStream()).toArray());
  await app.goBack();
  return { name: download.suggestedFilename(), bytes };
}
