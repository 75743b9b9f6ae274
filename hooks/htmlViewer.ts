import { type ComponentType, createContext } from 'react';

export type HtmlViewerProps = { html: string; title: string };

/** What shows a page of HTML. The entry point hands it in. */
export const HtmlViewerContext = createContext<{ Viewer: ComponentType<HtmlViewerProps> }>({
  Viewer: () => null,
});
