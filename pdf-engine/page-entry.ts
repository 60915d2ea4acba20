// The script of the engine page. scripts/build-pdf-engine.ts inlines it into dist/engine.html.
import { AppError } from '../src/domain/errors/app-error';
import {
  REQUEST_FUNCTION_NAME,
  STARTUP_REQUEST_ID,
  type EngineRequest,
  type EngineResponse,
} from '../src/platform/pdf-engine-client/protocol';
import { createPageMethods } from './page-methods';

/** Injected by react-native-webview. */
declare const ReactNativeWebView: { postMessage(message: string): void };

/** The handler reports a bad document as an AppError, so anything else is a limit of this WebView. */
function describeError(error: unknown): EngineResponse['error'] {
  if (error instanceof AppError) return { code: error.code, message: error.message };
  const isOutOfMemory = error instanceof RangeError;
  return { code: isOutOfMemory ? 'pdf-engine-crashed' : 'pdf-engine-unsupported', message: String(error) };
}

async function postResponse(id: number, computeResult: () => unknown): Promise<void> {
  let response: EngineResponse;
  try {
    response = { id, result: await computeResult() };
  } catch (error) {
    response = { id, error: describeError(error) };
  }
  ReactNativeWebView.postMessage(JSON.stringify(response));
}

function checkWebAssemblySupport(): void {
  // iOS Lockdown Mode removes the global.
  if (typeof WebAssembly === 'undefined') throw new Error('WebAssembly is not defined');
}

const methods = createPageMethods();

Object.assign(window, {
  [REQUEST_FUNCTION_NAME]: ({ id, method, parameters }: EngineRequest) =>
    void postResponse(id, () => Reflect.apply(methods[method], methods, parameters)),
});
window.addEventListener('load', () => postResponse(STARTUP_REQUEST_ID, checkWebAssemblySupport));
