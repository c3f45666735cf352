import {
  useEffect,
  useEffectEvent,
  useState,
  type SyntheticEvent,
} from 'react';
import type { WebViewProps } from '../../../apps/mobile/src/platform/platformComponents';
import { fetchJson } from '../fetchJson';
import {
  API_PATH,
  convertToProxyPath,
  convertToTargetUrl,
  PROXY_TARGETS_PATH,
  type ProxyTargets,
} from '../proxyPaths';

const FRAME_STYLE = { flex: 1, border: 0, background: 'white' };

/** Rejects in airplane mode, in which an iframe would still load. */
async function fetchProxyTargets(): Promise<ProxyTargets> {
  await fetchJson(`${API_PATH}/health`);
  return fetchJson(PROXY_TARGETS_PATH);
}

/** Loads `url` through the preview's proxy, since only a same-origin iframe reveals its URL. */
export function WebView({ url, onUrlChange, onError }: WebViewProps) {
  const [targets, setTargets] = useState<ProxyTargets>();
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    fetchProxyTargets().then(setTargets, () => reportError());
  }, []);
  if (!targets) {
    return null;
  }

  const reportUrl = (event: SyntheticEvent<HTMLIFrameElement>) => {
    const frameLocation = event.currentTarget.contentDocument?.location;
    if (frameLocation) {
      const proxyPath = frameLocation.pathname + frameLocation.search;
      onUrlChange(convertToTargetUrl(proxyPath, targets));
    } else {
      onError();
    }
  };
  return (
    <iframe
      onLoad={reportUrl}
      src={convertToProxyPath(url, targets)}
      style={FRAME_STYLE}
      title="Web view"
    />
  );
}
