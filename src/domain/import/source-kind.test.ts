import { createMemoryByteSource } from '../byte-source';
import { detectSourceKind } from './source-kind';

function detectKind(content: string): Promise<string> {
  return detectSourceKind(createMemoryByteSource(Buffer.from(content, 'latin1')));
}

describe('detectSourceKind', () => {
  it('accepts a PDF header after leading bytes', async () => {
    expect(await detectKind(`${' '.repeat(1024)}%PDF-1.4`)).toBe('pdf');
  });

  it('rejects a PDF header beyond offset 1,024', async () => {
    await expect(detectKind(`${' '.repeat(1025)}%PDF-1.4`)).rejects.toMatchObject({
      code: 'unsupported-file-type',
    });
  });

  it('does not take a ZIP archive that stores a PDF for a PDF', async () => {
    expect(await detectKind('PK\x03\x04paper.pdf%PDF-1.4')).toBe('epub');
  });
});
