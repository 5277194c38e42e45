import {useRef, type ReactNode} from 'react';
import {Linking} from 'react-native';
import {WebView} from 'react-native-webview';
import type {CheckoutBrowserProps} from '../Device';
import {apiUrl} from './apiUrl';

/** HTTP only beside an API on HTTP, which a release build cannot have. */
function isWebPage(url: string): boolean {
  return (
    url.startsWith('https:') ||
    (url.startsWith('http:') && apiUrl.startsWith('http:'))
  );
}

export function CheckoutBrowser({
  url,
  returnUrlPrefix,
  onReturn,
  onError,
}: CheckoutBrowserProps): ReactNode {
  const hasEnded = useRef(false);

  // Android loads a refused page after all if the answer takes 250 ms. Its error must not undo a return.
  function end(report: () => void): void {
    if (!hasEnded.current) {
      hasEnded.current = true;
      report();
    }
  }

  /** Reports a return, and answers whether the page may load. React Native's URL misparses, hence the prefix. */
  function visit(address: string): boolean {
    if (address.startsWith(returnUrlPrefix)) {
      end(() => onReturn(address));
      return false;
    }
    return isWebPage(address) || address.startsWith('about:');
  }

  /** Loaded here, a link to terms or help would replace the card form and leave no way back. */
  function openOutside(address: string): void {
    if (visit(address) && isWebPage(address)) {
      // On a phone with no browser the checkout simply stays.
      Linking.openURL(address).catch(() => {});
    }
  }

  return (
    <WebView
      source={{uri: url}}
      incognito
      startInLoadingState
      // Left on, iOS would consult a safe-browsing service about each page.
      fraudulentWebsiteWarningEnabled={false}
      // 3-D Secure visits other origins, and anything off this list would open outside the app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => visit(request.url)}
      // Android skips the handler above for a POST.
      onNavigationStateChange={navigation => visit(navigation.url)}
      onOpenWindow={event => openOutside(event.nativeEvent.targetUrl)}
      onError={event => {
        // Or the library would draw its own error page, in English.
        event.preventDefault();
        end(onError);
      }}
      onHttpError={event => {
        // A 4xx page can be the card form again, with a mistake pointed out.
        if (event.nativeEvent.statusCode >= 500) {
          end(onError);
        }
      }}
      onRenderProcessGone={() => end(onError)}
      onContentProcessDidTerminate={() => end(onError)}
    />
  );
}
