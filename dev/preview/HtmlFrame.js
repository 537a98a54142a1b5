import fontRules from './fonts.css?inline';

const FRAME_STYLE = { flex: 1, border: 0 };

/** The sandbox turns scripts off, as the phone's WebView does. The same origin lets the fonts load. */
const HtmlFrame = ({ html }) => (
  <iframe
    title="Article"
    sandbox="allow-same-origin"
    srcDoc={`${html}<style>${fontRules}</style>`}
    style={FRAME_STYLE}
  />
);

export default HtmlFrame;
