import { typography } from '../../theme';

/** Wraps an article's `body`, which the server rendered with raw HTML disabled, in a themed page. */
export function buildArticleHtml(body, colors) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Article</title>
<style>
  /* On iOS this font follows the user's text size. Android's WebView scales by itself. */
  html { font: -apple-system-body; background: ${colors.card}; color: ${colors.text}; }
  body { margin: 0; padding: 8px 20px 64px; font: 1rem/1.55 ${typography.body.fontFamily}, system-ui, sans-serif; overflow-wrap: anywhere; }
  h1, h2, h3 { margin: 1.5em 0 0.4em; font-family: ${typography.title.fontFamily}, system-ui, sans-serif; line-height: 1.25; }
  strong, th, li::marker { font-family: ${typography.bodyStrong.fontFamily}, system-ui, sans-serif; }
  * { font-synthesis-weight: none; }
  h1, h2 { font-size: 1.35rem; }
  h3 { font-size: 1.12rem; }
  p, ul, ol { margin: 0.75em 0; }
  ul, ol { padding-left: 1.4em; }
  li { margin: 0.4em 0; }
  li::marker { color: ${colors.primary}; font-weight: 600; }
  a { color: ${colors.primary}; }
  blockquote { margin: 1em 0; padding: 1px 14px; border-radius: 12px; background: ${colors.warningTint}; color: ${colors.warning}; }
  code { padding: 1px 4px; border-radius: 4px; background: ${colors.neutralTint}; }
  pre { white-space: pre-wrap; }
  hr { border: 0; border-top: 1px solid ${colors.border}; }
  img { max-width: 100%; }
  table { width: 100%; border-collapse: collapse; font-size: 0.94rem; overflow-wrap: break-word; }
  th, td { padding: 8px 12px 8px 0; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
  th { color: ${colors.textMuted}; font-size: 0.82rem; }
</style>
</head>
<body>${body}</body>
</html>`;
}
