import type { Language } from '@taktline/core';
import { useMemo, type ReactNode } from 'react';
import { UiProviders } from '../../../apps/mobile/src/components/common/UiProviders';
import { SheetHost } from '../../../apps/mobile/src/components/modals/SheetHost';
import { createI18n } from '../../../apps/mobile/src/i18n/createI18n';
import type { PlatformServices } from '../../../apps/mobile/src/platform/PlatformServices';
import type { ThemeName } from '../../../apps/mobile/src/theme';
import { SAMPLE_REGION } from './samples/sampleRegion';

interface StoryProvidersProps {
  platform: PlatformServices;
  language: Language;
  themeName: ThemeName;
  children: ReactNode;
}

export function StoryProviders({
  language,
  children,
  ...props
}: StoryProvidersProps) {
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <UiProviders {...props} region={SAMPLE_REGION} i18n={i18n}>
      <SheetHost>{children}</SheetHost>
    </UiProviders>
  );
}
