import { createRef, useSyncExternalStore, type ComponentType, type ReactElement } from 'react';
import type { WebView } from 'react-native-webview';
import type { EngineFrame, EngineFrameListener } from '../pdf-engine-client/engine-channel';
import { REQUEST_FUNCTION_NAME } from '../pdf-engine-client/protocol';
import { EngineWebView } from './EngineWebView';

interface WebViewBridge {
  /** Renders the current frame's WebView, or nothing. */
  Host: ComponentType;
  createFrame(html: string, listener: EngineFrameListener): EngineFrame;
}

export function createWebViewBridge(): WebViewBridge {
  const changeListeners = new Set<() => void>();
  let element: ReactElement | null = null;
  let frameCount = 0;

  function setElement(nextElement: ReactElement | null): void {
    element = nextElement;
    for (const listener of changeListeners) listener();
  }

  function subscribe(listener: () => void): () => void {
    changeListeners.add(listener);
    return () => void changeListeners.delete(listener);
  }

  function Host(): ReactElement | null {
    return useSyncExternalStore(subscribe, () => element);
  }

  return {
    Host,
    createFrame(html, listener) {
      const webView = createRef<WebView>();
      // A WebView whose process has exited cannot be reused, so each frame has its own key.
      setElement(<EngineWebView key={++frameCount} ref={webView} html={html} listener={listener} />);
      return {
        // postMessage reaches a different event target on each platform. JSON keeps the arguments as data.
        sendRequest: (request) =>
          webView.current?.injectJavaScript(`${REQUEST_FUNCTION_NAME}(${JSON.stringify(request)});true;`),
        destroy: () => setElement(null),
      };
    },
  };
}
