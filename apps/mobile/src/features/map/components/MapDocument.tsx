import History from 'lucide-react-native/icons/history';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner, ErrorState, IconButton } from '../../../components/ui';
import type { DocumentViewHandle } from '../../../platform/mapServices';
import { usePlatform } from '../../../platform/usePlatform';
import type { MapFileState } from '../hooks/useMapFile';
import { MapFrame } from './MapFrame';
import { ZoomableImage } from './ZoomableImage';

const ZOOM_STEP = 2;

/** The operator's PDF or image, with its loading, error and outdated states. */
export function MapDocument({
  label,
  file,
  errorCode,
  onRenderError,
  onRetry,
}: MapFileState & { label: string }) {
  const { t } = useTranslation();
  const { PdfView } = usePlatform().components;
  const viewRef = useRef<DocumentViewHandle>(null);
  if (!file && errorCode) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <ErrorState errorCode={errorCode} onRetry={onRetry} />
      </ScrollView>
    );
  }
  const DocumentView = file?.fileName.endsWith('.pdf')
    ? PdfView
    : ZoomableImage;
  return (
    <MapFrame
      label={label}
      notice={
        errorCode && (
          <Banner
            tone="neutral"
            icon={History}
            title={t('map.earlierVersion')}
            message={t('map.earlierVersionHint')}
          />
        )
      }
      controls={
        file && (
          <>
            <IconButton
              icon={Plus}
              variant="floating"
              label={t('map.zoomIn')}
              onPress={() => viewRef.current?.zoomBy(ZOOM_STEP)}
            />
            <IconButton
              icon={Minus}
              variant="floating"
              label={t('map.zoomOut')}
              onPress={() => viewRef.current?.zoomBy(1 / ZOOM_STEP)}
            />
          </>
        )
      }
    >
      {file && (
        <DocumentView
          key={file.uri}
          ref={viewRef}
          uri={file.uri}
          onError={onRenderError}
        />
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  error: { flexGrow: 1, justifyContent: 'center' },
});
