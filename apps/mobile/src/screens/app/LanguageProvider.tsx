import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useDependencies } from '../../hooks/use-dependencies';
import { useReferenceDataQuery } from '../../hooks/use-reference-data';
import { TextReactContext } from '../../hooks/use-text-context';
import { createFormatter } from '../../i18n/formatter';
import { createI18n, selectLanguage } from '../../i18n/translations';
import { createCatalog } from '../../services/catalog';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const { localization } = useDependencies();
  const { settings, customAllergens, customMedications } = useReferenceDataQuery().data ?? {};
  const deviceLocale = useMemo(() => localization.getLocale(), [localization]);
  const language = settings?.language ?? selectLanguage(deviceLocale.languageCodes);
  const i18n = useMemo(() => createI18n(language), [language]);

  const textContext = useMemo(
    () => ({
      t: i18n.t,
      formatter: createFormatter(language, deviceLocale),
      catalog: createCatalog(
        { customAllergens: customAllergens ?? [], customMedications: customMedications ?? [] },
        language,
      ),
    }),
    [i18n, language, deviceLocale, customAllergens, customMedications],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <TextReactContext value={textContext}>{children}</TextReactContext>
    </I18nextProvider>
  );
}
