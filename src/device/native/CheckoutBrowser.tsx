import {useRef, useState, type ReactNode} from 'react';
import {WebView} from 'react-native-webview';
import type {CheckoutBrowserProps} from '../Device';
import {apiUrl} from './apiUrl';

function isAllowed(url: string): boolean {
  const schemes = apiUrl.startsWith('http:')
    ? ['https:', 'about:', 'http:']
    : ['https:', 'about:'];
  return schemes.some(scheme => url.startsWith(scheme));
}

export function CheckoutBrowser({
  url,
  returnUrlPrefix,
  onReturn,
  onError,
}: CheckoutBrowserProps): ReactNode {
  const [page, setPage] = useState(url);
  const hasReturned = useRef(false);

  /** Reports a return, and answers whether the page may load. React Native's URL misparses, hence the prefix. */
  function visit(address: string): boolean {
    if (!address.startsWith(returnUrlPrefix)) {
      return isAllowed(address);
    }
    if (!hasReturned.current) {
      hasReturned.current = true;
      onReturn(address);
    }
    return false;
  }

  return (
    <WebView
      source={{uri: page}}
      incognito
      startInLoadingState
      // 3-D Secure visits other origins, and anything off this list would open outside the app.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => visit(request.url)}
      // Android skips the handler above for a POST.
      onNavigationStateChange={navigation => visit(navigation.url)}
      onOpenWindow={({nativeEvent: {targetUrl}}) => {
        if (visit(targetUrl) && !targetUrl.startsWith('about:')) {
          setPage(targetUrl);
        }
      }}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}
