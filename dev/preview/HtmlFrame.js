const FRAME_STYLE = { flex: 1, border: 0 };

/** An empty `sandbox` turns scripts off, as the phone's WebView does. */
const HtmlFrame = ({ html }) => (
  <iframe title="Article" sandbox="" srcDoc={html} style={FRAME_STYLE} />
);

export default HtmlFrame;
