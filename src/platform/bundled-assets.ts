import pdfiumWasm from '@embedpdf/pdfium/pdfium.wasm';
import encoder from '../../assets/model/encoder.onnx';
import scorer from '../../assets/model/scorer.onnx';
import vocabulary from '../../assets/model/vocabulary.txt';
import sampleDocument from '../../assets/sample/curating-guide.epub';
import engineHtml from '../../pdf-engine/dist/engine.html';

/** Metro asset ids, for `Asset.fromModule`. Importing an id does not read the file. */
export const BUNDLED_ASSETS = { encoder, scorer, vocabulary, sampleDocument, engineHtml, pdfiumWasm };

export const SAMPLE_DOCUMENT_NAME = 'curating-guide.epub';
