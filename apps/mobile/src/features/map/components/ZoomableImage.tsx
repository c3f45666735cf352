import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  PixelRatio,
  StyleSheet,
  View,
} from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  useImageResolution,
  type ResumableZoomRefType,
  type Size,
} from 'react-native-zoom-toolkit';
import {
  MAX_DOCUMENT_SCALE,
  type DocumentViewProps,
} from '../../../platform/mapServices';
import { useTheme } from '../../../theme';

/** Android cannot draw a bitmap above 100 MB, which is 5,120 pixels square. */
const MAX_BITMAP_PIXELS = 4096;

/** A phone decodes an image at its layout size, so the image is laid out large and scaled down. */
function getImageStyle(resolution: Size<number>, fittedSize: Size<number>) {
  const pixelScale = Math.min(
    1,
    MAX_BITMAP_PIXELS / Math.max(resolution.width, resolution.height),
  );
  const width = (resolution.width * pixelScale) / PixelRatio.get();
  const scale = fittedSize.width / width;
  return { width, height: fittedSize.height / scale, transform: [{ scale }] };
}

export function ZoomableImage({ ref, uri, onError }: DocumentViewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [containerSize, setContainerSize] = useState<Size<number>>();
  const { resolution, error } = useImageResolution({ uri });
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (error) {
      reportError();
    }
  }, [error]);
  useImperativeHandle(ref, () => ({
    zoomBy: factor =>
      zoomRef.current?.zoom(zoomRef.current.getState().scale * factor),
  }));
  const fittedSize =
    resolution &&
    containerSize &&
    fitContainer(resolution.width / resolution.height, containerSize);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      {!fittedSize && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
          style={styles.container}
        />
      )}
      {fittedSize && (
        <ResumableZoom
          ref={zoomRef}
          maxScale={MAX_DOCUMENT_SCALE}
          extendGestures
        >
          <View style={[styles.page, fittedSize]}>
            <Image
              source={{ uri }}
              onError={onError}
              style={getImageStyle(resolution, fittedSize)}
            />
          </View>
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // A transparent image is designed for white paper, in the dark theme too.
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'white',
  },
});
