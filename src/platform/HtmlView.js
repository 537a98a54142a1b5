import { WebView } from 'react-native-webview';

const DOCUMENT_URL = 'about:blank';
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:";
// The parser merges a later <html> or <head> into the document that this prefix starts.
const DOCUMENT_PREFIX = `<!DOCTYPE html><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`;
// WebView passes a URL outside originWhitelist to Linking.openURL without asking the handler.
const ALL_ORIGINS = ['*'];

/** Renders html with no scripts, network requests or navigation. HTTPS links go to onLinkPress. */
const HtmlView = ({ html, onLinkPress, style }) => {
  const handleLoadRequest = ({ url }) => {
    if (url.startsWith('https://')) {
      onLinkPress(url);
    }
    return url.split('#')[0] === DOCUMENT_URL;
  };

  return (
    <WebView
      style={style}
      source={{ html: DOCUMENT_PREFIX + html }}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleLoadRequest}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      allowFileAccess={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      mixedContentMode="never"
    />
  );
};

export default HtmlView;
