import type { AppDriver } from './app-driver';

/** Makes the origin report no free space. Returns the function that undoes it. */
export async function fillStorage({ page }: AppDriver): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 1, usage: 1 });
  });
  return () => page.evaluate(() => void Reflect.deleteProperty(navigator.storage, 'estimate'));
}

/** Holds every read of a file's bytes. Returns the function that lets the reads continue. */
export async function stallFileReads({ page }: AppDriver): Promise<() => Promise<void>> {
  await page.evaluate(() => {
    const { arrayBuffer } = Blob.prototype;
    const resumption = new Promise((resolve) => addEventListener('resume-reads', resolve, { once: true }));
    Blob.prototype.arrayBuffer = async function (this: Blob) {
      await resumption;
      return arrayBuffer.call(this);
    };
  });
  return () => page.evaluate(() => void dispatchEvent(new Event('resume-reads')));
}

/** Replaces the content of every stored file named `fileName`, or deletes it if `content` is null. */
export async function replaceStoredFile(
  { page }: AppDriver,
  fileName: string,
  content: string | null,
): Promise<void> {
  await page.evaluate(
    async ([name, text]) => {
      const directories = [await navigator.storage.getDirectory()];
      for (const directory of directories) {
        for await (const entry of directory.values()) {
          if (entry.kind === 'directory') directories.push(entry);
          else if (entry.name === name && text === null) await directory.removeEntry(name);
          else if (entry.name === name)
            await new Blob([text ?? '']).stream().pipeTo(await entry.createWritable());
        }
      }
    },
    [fileName, content] as const,
  );
}
