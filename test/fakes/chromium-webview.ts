import type { Browser, Page } from 'playwright-core';
import { useEffect, useImperativeHandle, useState, type Ref } from 'react';

interface WebViewHandle {
  injectJavaScript(script: string): void;
}

interface WebViewProps {
  source: { html: string };
  onMessage(event: { nativeEvent: { data: string } }): void;
  onRenderProcessGone(): void;
}

/** The test sets `browser`, and reaches each mounted WebView's page through `pages`. */
export const chromiumWebViews = {
  browser: null as Browser | null,
  pages: [] as Page[],
  /** Runs in each page before the page's own script. */
  initScript: '',
};

async function openPage({ source, onMessage, onRenderProcessGone }: WebViewProps): Promise<Page> {
  const page = await chromiumWebViews.browser!.newPage();
  chromiumWebViews.pages.push(page);
  page.on('crash', () => onRenderProcessGone());
  await page.exposeFunction('postToApp', (data: string) => onMessage({ nativeEvent: { data } }));
  await page.evaluate(
    `window.ReactNativeWebView = { postMessage: postToApp }; ${chromiumWebViews.initScript}`,
  );
  await page.setContent(source.html);
  return page;
}

/** Stands in for react-native-webview's component, with a Chromium page as the native view. */
export function WebView({ ref, ...props }: WebViewProps & { ref: Ref<WebViewHandle> }): null {
  const [pendingPage] = useState(() => openPage(props));
  useImperativeHandle(ref, () => ({
    // As on a phone, a script that cannot run reports nothing.
    injectJavaScript: (script) => void pendingPage.then((page) => page.evaluate(script)).catch(() => {}),
  }));
  useEffect(() => () => void pendingPage.then((page) => page.close()).catch(() => {}), [pendingPage]);
  return null;
}
