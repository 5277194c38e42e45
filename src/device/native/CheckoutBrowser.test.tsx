import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {CheckoutBrowser} from './CheckoutBrowser';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('./apiUrl', () => ({apiUrl: 'https://api.example.com'}));

const RETURNS = 'https://api.example.com/returns/';
const CANCELLED = `${RETURNS}cancel`;

function openCheckout() {
  const onReturn = jest.fn();
  const onError = jest.fn();
  render(
    <CheckoutBrowser
      url="https://processor.example.com/checkout/1"
      returnUrlPrefix={RETURNS}
      onReturn={onReturn}
      onError={onError}
    />,
  );
  return {webView: screen.root.props, onReturn, onError};
}

const eventOf = (nativeEvent = {}) => ({
  nativeEvent,
  preventDefault: jest.fn(),
});

beforeEach(() => {
  jest.requireMock('./apiUrl').apiUrl = 'https://api.example.com';
  Linking.openURL.mockReset().mockResolvedValue();
});

it('keeps no cookies for the next payer', () => {
  expect(openCheckout().webView.incognito).toBe(true);
});

it('reports a return instead of loading it', () => {
  const {webView, onReturn} = openCheckout();

  const mayLoad = webView.onShouldStartLoadWithRequest({url: CANCELLED});

  expect(mayLoad).toBe(false);
  expect(onReturn).toHaveBeenCalledWith(CANCELLED);
});

it('notices a return that Android reached by POST', () => {
  const {webView, onReturn} = openCheckout();

  webView.onNavigationStateChange({url: CANCELLED});

  expect(onReturn).toHaveBeenCalledWith(CANCELLED);
});

it('acts once on a return that is reported twice', () => {
  const {webView, onReturn} = openCheckout();

  webView.onShouldStartLoadWithRequest({url: CANCELLED});
  webView.onNavigationStateChange({url: CANCELLED});

  expect(onReturn).toHaveBeenCalledTimes(1);
});

it('does not take a bank page that quotes the return address for a return', () => {
  const {webView, onReturn} = openCheckout();

  webView.onNavigationStateChange({
    url: `https://bank.example.com/?next=${CANCELLED}`,
  });

  expect(onReturn).not.toHaveBeenCalled();
});

it('ignores the error of a return page that it refused', () => {
  const {webView, onError} = openCheckout();
  webView.onShouldStartLoadWithRequest({url: CANCELLED});

  webView.onError(eventOf({url: CANCELLED}));

  expect(onError).not.toHaveBeenCalled();
});

it.each([
  ['https://bank.example.com/3ds', true],
  ['about:srcdoc', true],
  ['http://bank.example.com/3ds', false],
  ['intent://pay', false],
  ['file:///data/kept/voucher.jpg', false],
])('answers whether %s may load with %p', (url, mayLoad) => {
  const {webView} = openCheckout();

  expect(webView.onShouldStartLoadWithRequest({url})).toBe(mayLoad);
});

it('loads plain HTTP beside a dev server', () => {
  jest.requireMock('./apiUrl').apiUrl = 'http://localhost:4000';
  const {webView} = openCheckout();

  const mayLoad = webView.onShouldStartLoadWithRequest({
    url: 'http://localhost:4001/',
  });

  expect(mayLoad).toBe(true);
});

it("opens a new window in the phone's browser, so that the card form stays", () => {
  const targetUrl = 'https://processor.example.com/terms';

  openCheckout().webView.onOpenWindow(eventOf({targetUrl}));

  expect(Linking.openURL).toHaveBeenCalledWith(targetUrl);
});

it.each([CANCELLED, 'about:blank', 'intent://pay'])(
  'hands no other app a new window for %s',
  targetUrl => {
    openCheckout().webView.onOpenWindow(eventOf({targetUrl}));

    expect(Linking.openURL).not.toHaveBeenCalled();
  },
);

it.each([
  ['a page that fails to load', 'onError'],
  ["Android's dead renderer", 'onRenderProcessGone'],
  ["iOS's dead renderer", 'onContentProcessDidTerminate'],
])('reports %s', (_fault, handler) => {
  const {webView, onError} = openCheckout();

  webView[handler](eventOf());

  expect(onError).toHaveBeenCalledTimes(1);
});

it("holds back the library's English error page", () => {
  const event = eventOf();

  openCheckout().webView.onError(event);

  expect(event.preventDefault).toHaveBeenCalled();
});

it('reports a processor that is down', () => {
  const {webView, onError} = openCheckout();

  webView.onHttpError(eventOf({statusCode: 502}));

  expect(onError).toHaveBeenCalledTimes(1);
});

it('stays on a card form that points out a mistake', () => {
  const {webView, onError} = openCheckout();

  webView.onHttpError(eventOf({statusCode: 422}));

  expect(onError).not.toHaveBeenCalled();
});
