import { createProse } from '../../test/fixtures/text-fixture';

function createColumn(left: number): string {
  const lines = [1, 2, 3, 4].map((line) => `(${createProse(6, left + line)}) Tj T*`);
  return `BT /F1 10 Tf 12 TL 1 0 0 1 ${left} 680 Tm ${lines.join(' ')} ET`;
}

/**
 * The uncompressed objects of a two-page PDF, numbered from 1. It has columns, an outline, page labels, a form
 * and a ToUnicode map. An object's stream follows a line break.
 */
export const PDF_OBJECTS = [
  '<< /Type /Catalog /Pages 2 0 R /Outlines 8 0 R /PageLabels << /Nums [ 0 << /S /r >> 1 << /S /D /P (A-) /St 5 >> ] >> >>',
  '<< /Type /Pages /Kids [ 3 0 R 4 0 R ] /Count 2 /MediaBox [ 0 0 612 792 ] /Resources << /Font << /F1 7 0 R >> /XObject << /X1 11 0 R >> >> >>',
  '<< /Type /Page /Parent 2 0 R /Contents 5 0 R /CropBox [ 10 10 600 780 ] >>',
  '<< /Type /Page /Parent 2 0 R /Contents 6 0 R /Rotate 0 >>',
  `<< >>\nBT /F1 18 Tf 72 720 Td (Tides) Tj ET ${createColumn(72)} ${createColumn(330)} /X1 Do`,
  `<< >>\nq 1 0 0 1 0 0 cm BT /F1 14 Tf 100 Tz 0 Tc 72 720 Td [ (Cur) -20 (rents) ] TJ 4 Ts (2) Tj 0 Ts ET Q ${createColumn(72)}`,
  '<< /Type /Font /Subtype /Type1 /BaseFont /Times-Roman /Encoding /WinAnsiEncoding /ToUnicode 12 0 R >>',
  '<< /Type /Outlines /First 9 0 R /Last 9 0 R >>',
  '<< /Title (Tides) /Parent 8 0 R /First 10 0 R /Last 10 0 R /Dest [ 3 0 R /XYZ 72 740 null ] >>',
  '<< /Title <FEFF00430075> /Parent 9 0 R /A << /S /GoTo /D [ 4 0 R /FitH 740 ] >> >>',
  '<< /Subtype /Form /BBox [ 0 0 612 792 ] /Matrix [ 1 0 0 1 0 0 ] >>\nBT /F1 9 Tf 300 40 Td (1) Tj ET',
  '<< >>\nbegincmap 1 begincodespacerange <00> <FF> endcodespacerange 2 beginbfchar <65> <0065> <54> <0054> endbfchar endcmap',
  '<< /Title (Harbor Log) /Author (Field Club) >>',
];

function serializeObject(object: string, objectNumber: number): string {
  const streamIndex = object.indexOf('>>\n');
  const stream = object.slice(streamIndex + 3);
  const body =
    streamIndex === -1
      ? object
      : `${object.slice(0, streamIndex)} /Length ${stream.length} >>\nstream\n${stream}\nendstream`;
  return `${objectNumber} 0 obj\n${body}\nendobj\n`;
}

/** Returns a file with correct lengths and offsets. The first object is the catalog, and the last the metadata. */
export function serializePdf(objects: readonly string[]): Uint8Array {
  let text = '%PDF-1.7\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(text.length).padStart(10, '0')} 00000 n \n`;
    text += serializeObject(object, index + 1);
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R /Info ${objects.length} 0 R >>`;
  return Buffer.from(`${text}${table}${trailer}\nstartxref\n${text.length}\n%%EOF\n`, 'latin1');
}
