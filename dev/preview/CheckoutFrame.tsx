import {useEffect, type ReactNode} from 'react';
import type {CheckoutBrowserProps} from '../../src/device/Device';

const fill = {flex: 1, border: 0, background: 'white'};

export function CheckoutFrame({
  url,
  returnUrlPrefix,
  onReturn,
}: CheckoutBrowserProps): ReactNode {
  useEffect(() => {
    function hear({data}: MessageEvent<{checkoutUrl?: string}>): void {
      if (data.checkoutUrl?.startsWith(returnUrlPrefix)) {
        onReturn(data.checkoutUrl);
      }
    }
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [returnUrlPrefix, onReturn]);

  return <iframe title="Checkout" src={url} style={fill} />;
}
