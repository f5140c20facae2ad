import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Language } from '@/domain/languages';
import { getLocale, LocaleContext } from '@/i18n';

/** Sets the language and layout direction of `children`, and fills its parent. */
export function LocaleProvider({ language, children }: { language: Language; children: ReactNode }) {
  const locale = getLocale(language);
  // Yoga reads the `direction` style; React Native for Web reads the `dir` and `lang` props.
  const webProps = { dir: locale.direction, lang: language };
  return (
    <LocaleContext value={locale}>
      <View style={{ flex: 1, direction: locale.direction }} {...webProps}>
        {children}
      </View>
    </LocaleContext>
  );
}
