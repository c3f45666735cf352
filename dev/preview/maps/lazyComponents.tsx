import { lazy, Suspense, type ComponentType } from 'react';

/** Keeps the large rendering libraries out of the app's start. */
function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
) {
  const Component = lazy(async () => ({ default: await loadComponent() }));
  return (props: Props) => (
    <Suspense>
      <Component {...props} />
    </Suspense>
  );
}

export const LAZY_MAP_COMPONENTS = {
  MapView: createLazyComponent(async () => (await import('./MapView')).MapView),
  PdfView: createLazyComponent(async () => (await import('./PdfView')).PdfView),
};
