import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { EngineFrameListener } from '../pdf-engine-client/engine-channel';

interface EngineWebViewProps {
  html: string;
  listener: EngineFrameListener;
  ref: Ref<WebView>;
}

// The library opens a URL outside this list in the system browser, so every URL must reach `isInitialPage`.
const ALL_ORIGINS = ['*'];

function isInitialPage({ url }: Pick<WebViewNavigation, 'url'>): boolean {
  return url === 'about:blank';
}

/** Shows the engine page out of sight. It stays in the layout, because iOS throttles a WebView that is not. */
export function EngineWebView({ html, listener, ref }: EngineWebViewProps): ReactElement {
  return (
    <View style={styles.container} aria-hidden>
      <WebView
        ref={ref}
        source={{ html }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isInitialPage}
        onMessage={(event) => listener.onMessage(event.nativeEvent.data)}
        onRenderProcessGone={listener.onExit}
        onContentProcessDidTerminate={listener.onExit}
        incognito
        cacheEnabled={false}
        domStorageEnabled={false}
        allowFileAccess={false}
        javaScriptCanOpenWindowsAutomatically={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
