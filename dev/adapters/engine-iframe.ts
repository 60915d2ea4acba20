import type { EngineFrame, EngineFrameListener } from '../../src/platform/pdf-engine-client/engine-channel';
import { REQUEST_FUNCTION_NAME } from '../../src/platform/pdf-engine-client/protocol';

// Stands in for react-native-webview's bridge, so that the iframe runs the phone's HTML.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
  addEventListener('message', (event) => event.source === parent && ${REQUEST_FUNCTION_NAME}(event.data));
</script>`;

export function createEngineIframe(html: string, listener: EngineFrameListener): EngineFrame {
  const iframe = Object.assign(document.createElement('iframe'), {
    srcdoc: html + BRIDGE_SCRIPT,
    hidden: true,
  });
  iframe.sandbox.add('allow-scripts');

  function forwardMessage(event: MessageEvent<string>): void {
    if (event.source === iframe.contentWindow) listener.onMessage(event.data);
  }

  window.addEventListener('message', forwardMessage);
  document.body.append(iframe);
  return {
    // A sandboxed iframe has an opaque origin, which only "*" matches.
    sendRequest: (request) => iframe.contentWindow?.postMessage(request, '*'),
    destroy() {
      window.removeEventListener('message', forwardMessage);
      iframe.remove();
    },
  };
}
