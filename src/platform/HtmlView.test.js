import { render, screen } from '@testing-library/react-native';

import HtmlView from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderHtmlView() {
  const onLinkPress = jest.fn();
  render(<HtmlView html="<p>Text</p>" onLinkPress={onLinkPress} />);
  return { onLinkPress, webViewProps: screen.root.props };
}

test('disables scripts, storage and file access', () => {
  const { webViewProps } = renderHtmlView();

  expect(webViewProps).toMatchObject({
    javaScriptEnabled: false,
    domStorageEnabled: false,
    allowFileAccess: false,
  });
});

test('declares a content security policy before the content', () => {
  const { webViewProps } = renderHtmlView();

  expect(webViewProps.source.html).toMatch(/default-src 'none'.*<p>Text<\/p>$/);
});

test.each(['about:blank', 'about:blank#safety'])('loads %s', url => {
  const { webViewProps } = renderHtmlView();

  expect(webViewProps.onShouldStartLoadWithRequest({ url })).toBe(true);
});

test('passes an HTTPS link to onLinkPress without navigating', () => {
  const { onLinkPress, webViewProps } = renderHtmlView();
  const url = 'https://example.com/manual';

  const shouldLoad = webViewProps.onShouldStartLoadWithRequest({ url });

  expect(shouldLoad).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith(url);
});

test.each([
  'http://example.com',
  'tel:5550100',
  'file:///documents/a.jpg',
  'intent://scan',
])('ignores a link to %s', url => {
  const { onLinkPress, webViewProps } = renderHtmlView();

  const shouldLoad = webViewProps.onShouldStartLoadWithRequest({ url });

  expect(shouldLoad).toBe(false);
  expect(onLinkPress).not.toHaveBeenCalled();
});
