import type { Language } from '@taktline/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter } from '../i18n/createFormatter';
import { useRegion } from './useRegion';

export function useFormatter() {
  const { t, i18n } = useTranslation();
  const region = useRegion();
  const language = i18n.language as Language;
  return useMemo(
    () => createFormatter(t, language, region),
    [t, language, region],
  );
}
