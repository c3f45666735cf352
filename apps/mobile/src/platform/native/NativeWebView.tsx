import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../platformComponents';

export function NativeWebView({ url, onUrlChange, onError }: WebViewProps) {
  return (
    <WebView
      source={{ uri: url }}
      startInLoadingState
      // Reported after loading, so the server has handled the return URL by then.
      onLoadEnd={({ nativeEvent }) => onUrlChange(nativeEvent.url)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
