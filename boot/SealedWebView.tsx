import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewerProps } from '@/hooks/htmlViewer';

/** Shows the page that it is given, and goes nowhere else. */
export function SealedWebView({ html, title }: HtmlViewerProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      // An origin that is not listed would be handed to the phone's browser instead of refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
