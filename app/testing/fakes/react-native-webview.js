// Stands in for the native web view. `webPage` plays the page inside the one that is showing.
import { useEffect, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import {
  createOnShouldStartLoadWithRequest,
  defaultOriginWhitelist,
} from 'react-native-webview/lib/WebViewShared';

let shown = null;

export const webPage = {
  // The page's globals, which injected scripts see.
  window: {},
  stepsBack: 0,
  address: () => shown.source.uri,

  // Android reports only the sender's origin, and iOS its whole address.
  postMessage(data, from = webPage.address()) {
    const url = Platform.OS === 'android' ? new URL(from).origin : from;
    shown.onMessage({ nativeEvent: { url, data } });
  },

  // Decided by the library's own code, which also hands some addresses to the browser.
  mayLoad(url) {
    const { originWhitelist = defaultOriginWhitelist, onShouldStartLoadWithRequest } = shown;
    let isAllowed;
    const decide = createOnShouldStartLoadWithRequest(
      (answer) => (isAllowed = answer),
      originWhitelist,
      onShouldStartLoadWithRequest,
    );
    decide({ nativeEvent: { url, lockIdentifier: 1 } });
    return isAllowed;
  },

  pushHistory: () => shown.onNavigationStateChange({ url: webPage.address(), canGoBack: true }),
  failToLoad: () => shown.onError({ nativeEvent: { code: -1009, description: 'Offline' } }),
};

export const resetFake = () => Object.assign(webPage, { window: {}, stepsBack: 0 });

export function WebView({ ref, ...props }) {
  useEffect(() => {
    shown = props;
  });
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script) => new Function('window', script)(webPage.window),
    goBack: () => (webPage.stepsBack += 1),
  }));
  return <View testID="web-view" />;
}
