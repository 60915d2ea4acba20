// Lets a burst of commits share one save.
const SAVE_DELAY_MS = 30;

/**
 * Returns the function to call after each commit. A save starts from a timer, so never inside a transaction,
 * which is synchronous, and replaces the file atomically. Until the save ends, the page asks before it
 * unloads, and `<html>` has the attribute `data-saving`, which browser tests wait on.
 */
export function createDatabaseSaver(
  fileHandle: FileSystemFileHandle,
  exportDatabase: () => Uint8Array<ArrayBuffer>,
): () => void {
  let hasUnsavedCommit = false;
  let isSaving = false;

  function setSaving(value: boolean): void {
    isSaving = value;
    document.documentElement.toggleAttribute('data-saving', value);
  }

  async function saveUntilCurrent(): Promise<void> {
    setSaving(true);
    try {
      while (hasUnsavedCommit) {
        await new Promise((resolve) => setTimeout(resolve, SAVE_DELAY_MS));
        const stream = await fileHandle.createWritable();
        hasUnsavedCommit = false;
        await stream.write(exportDatabase());
        await stream.close();
      }
    } finally {
      setSaving(false);
    }
  }

  window.addEventListener('beforeunload', (event) => {
    if (isSaving) event.preventDefault();
  });
  return () => {
    hasUnsavedCommit = true;
    if (!isSaving) void saveUntilCurrent();
  };
}
