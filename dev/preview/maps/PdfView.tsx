import {
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useState } from 'react';
import { ZoomableImage } from '../../../apps/mobile/src/features/map/components/ZoomableImage';
import type { DocumentViewProps } from '../../../apps/mobile/src/platform/mapServices';

const IMAGE_WIDTH_PIXELS = 3600;

GlobalWorkerOptions.workerSrc = workerUrl;

async function renderFirstPage(url: string): Promise<Blob> {
  const loadingTask = getDocument({ url });
  try {
    const page = await (await loadingTask.promise).getPage(1);
    const viewport = page.getViewport({
      scale: IMAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width,
    });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });
    await page.render({ canvas, viewport }).promise;
    return await new Promise(resolve => canvas.toBlob(blob => resolve(blob!)));
  } finally {
    await loadingTask.destroy();
  }
}

/** Shows the first page as an image. */
export function PdfView({ uri, ...props }: DocumentViewProps) {
  const [imageUri, setImageUri] = useState<string>();
  const reportError = useEffectEvent(props.onError);
  useEffect(() => {
    renderFirstPage(uri).then(
      image => setImageUri(URL.createObjectURL(image)),
      () => reportError(),
    );
  }, [uri]);
  return imageUri ? <ZoomableImage {...props} uri={imageUri} /> : null;
}
