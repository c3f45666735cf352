import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { clamp } from 'react-native-reanimated';
import { MAX_DOCUMENT_SCALE, type DocumentViewProps } from '../../mapServices';

export function NativePdfView({ ref, uri, onError }: DocumentViewProps) {
  // Android reloads the document on each prop change, so a pinch must not update the state.
  const currentScaleRef = useRef(1);
  const [requestedScale, setRequestedScale] = useState(1);
  useImperativeHandle(ref, () => ({
    zoomBy(factor) {
      currentScaleRef.current = clamp(
        currentScaleRef.current * factor,
        1,
        MAX_DOCUMENT_SCALE,
      );
      setRequestedScale(currentScaleRef.current);
    },
  }));
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      scale={requestedScale}
      maxScale={MAX_DOCUMENT_SCALE}
      onScaleChanged={scale => {
        currentScaleRef.current = scale;
      }}
      onError={onError}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: 'transparent' },
});
