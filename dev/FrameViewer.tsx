import type { HtmlViewerProps } from '@/hooks/htmlViewer';

/** Stands in for the WebView, which has no browser version. */
export function FrameViewer({ html, title }: HtmlViewerProps) {
  return (
    <iframe title={title} srcDoc={html} sandbox="allow-scripts" style={{ flex: 1, border: 0 }} />
  );
}
