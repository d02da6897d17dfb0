const FRAME_STYLE = { flex: 1, border: 0, background: 'white' };

/** An iframe in the place of react-native-webview. It reports no errors or navigations. */
export function BrowserWebView({ source, onLoad }) {
  return (
    <iframe
      title={source.uri}
      src={source.uri}
      sandbox="allow-scripts allow-same-origin"
      allowFullScreen
      style={FRAME_STYLE}
      onLoad={onLoad}
    />
  );
}
