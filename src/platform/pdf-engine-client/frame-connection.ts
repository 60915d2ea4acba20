import type { Checkpoint } from '../../domain/checkpoint';
import type { StoredFile } from '../file-store';
import type { AppStateMonitor } from '../services';
import { EngineChannel, type EngineFrame, type EngineFrameListener } from './engine-channel';
import type { EngineConnection } from './engine-connection';

export interface FrameConnectionOptions {
  readEngineHtml(): Promise<string>;
  openPdfiumWasm(): Promise<StoredFile>;
  createFrame(html: string, listener: EngineFrameListener): EngineFrame;
  appState: AppStateMonitor;
}

// 1 MiB as base64. Each range is acknowledged before the next is read, so the app never holds more.
const RANGE_BYTE_COUNT = 768 * 1024;

async function transferFile(channel: EngineChannel, file: StoredFile, checkpoint: Checkpoint): Promise<void> {
  await channel.callMethod('beginTransfer', file.byteCount);
  for (let offset = 0; offset < file.byteCount; offset += RANGE_BYTE_COUNT) {
    await checkpoint();
    await channel.callMethod('writeRange', offset, await file.readRangeBase64(offset, RANGE_BYTE_COUNT));
  }
}

async function startEngine(options: FrameConnectionOptions, checkpoint: Checkpoint): Promise<EngineChannel> {
  const [html, wasmFile] = await Promise.all([options.readEngineHtml(), options.openPdfiumWasm()]);
  const channel = new EngineChannel((listener) => options.createFrame(html, listener), options.appState);
  try {
    await channel.started;
    await transferFile(channel, wasmFile, checkpoint);
    await channel.callMethod('loadPdfium');
    return channel;
  } catch (error) {
    channel.close(error);
    throw error;
  }
}

/** Connects to the engine page. The frame and PDFium load with the first document, not before. */
export function createFrameConnection(options: FrameConnectionOptions): EngineConnection {
  let channel: EngineChannel | null = null;

  function getChannel(): EngineChannel {
    if (!channel) throw new Error('openDocument must be called first');
    return channel;
  }

  return {
    async openDocument(file, checkpoint) {
      if (!channel?.isOpen()) channel = await startEngine(options, checkpoint);
      await transferFile(channel, file, checkpoint);
      return channel.callMethod('openDocument');
    },
    readPages: (firstPage, pageCount) => getChannel().callMethod('readPages', firstPage, pageCount),
    renderPage: (page, pixelWidth) => getChannel().callMethod('renderPage', page, pixelWidth),
    async closeDocument() {
      // Destroying the frame frees the document too.
      await channel?.callMethod('closeDocument').catch((error: unknown) => channel?.close(error));
    },
  };
}
