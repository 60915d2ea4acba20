import type { EngineMethods } from '../src/platform/pdf-engine-client/protocol';
import { EngineHandler, type JpegEncoder } from './engine-handler';

const encodeJpeg: JpegEncoder = ({ rgba, width, height }, quality) => {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new RangeError(`Cannot allocate a canvas of ${width} x ${height} pixels`);
  context.putImageData(new ImageData(new Uint8ClampedArray(rgba), width, height), 0, 0);
  const dataUrl = canvas.toDataURL('image/jpeg', quality);
  // WebKit caps the total size of canvases and is slow to collect them.
  canvas.width = 0;
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
};

export function createPageMethods(): EngineMethods {
  let handler: EngineHandler | null = null;
  let transferBuffer = new Uint8Array();

  function takeTransferBuffer(): Uint8Array {
    const bytes = transferBuffer;
    transferBuffer = new Uint8Array();
    return bytes;
  }

  function getHandler(): EngineHandler {
    if (!handler) throw new Error('loadPdfium must be called first');
    return handler;
  }

  return {
    beginTransfer(byteCount) {
      transferBuffer = new Uint8Array(byteCount);
    },
    writeRange(offset, base64) {
      const binary = atob(base64);
      const range = transferBuffer.subarray(offset);
      for (let index = 0; index < binary.length; index++) range[index] = binary.charCodeAt(index);
    },
    loadPdfium() {
      handler = new EngineHandler(takeTransferBuffer(), encodeJpeg);
    },
    openDocument: () => getHandler().openDocument(takeTransferBuffer()),
    readPages: (firstPage, pageCount) => getHandler().readPages(firstPage, pageCount),
    renderPage: (page, pixelWidth) => getHandler().renderPage(page, pixelWidth),
    closeDocument() {
      takeTransferBuffer();
      getHandler().closeDocument();
    },
  };
}
