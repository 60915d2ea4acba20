import type { AppDriver, InputFile } from './app-driver';

/** In the dev entry, dropping a file on the page stands in for "Open in". */
export async function dropFile({ page }: AppDriver, { name, bytes }: InputFile): Promise<void> {
  await page.evaluate(
    (file) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([new Uint8Array(file.bytes)], file.name));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name, bytes: [...bytes] },
  );
}
