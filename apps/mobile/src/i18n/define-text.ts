import { createInstance } from 'i18next';
import { TextCache } from './text-cache';

export const i18n = createInstance({
  lng: 'en',
  initAsync: false,
  resources: {},
  keySeparator: false,
  nsSeparator: false,
  // React draws these strings as text. Users' own text is never read for placeholders.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
void i18n.init();

type WithoutPlural<Key> = Key extends `${infer Base}_${'zero' | 'one' | 'other'}` ? Base : Key;
type Values = Record<string, string | number | undefined>;
export type Translator<Strings> = (key: WithoutPlural<keyof Strings & string>, values?: Values) => string;

/** Registers a feature's English and gives its typed `t`. The strings load with the feature that uses them. */
export function defineText<Strings extends Record<string, string>>(
  namespace: string,
  english: Strings,
): Translator<Strings> {
  i18n.addResourceBundle('en', namespace, english);
  const made = new TextCache();
  i18n.on('languageChanged', () => made.clear());
  return (key, values) =>
    made.get(values ? key + JSON.stringify(values) : key, () =>
      i18n.t(key, {
        ns: namespace,
        replace: values,
        count: typeof values?.count === 'number' ? values.count : undefined,
      }),
    );
}

/** A message from the schemas or the server. Its English wording is its key. */
export const translateMessage = (message: string): string =>
  i18n.exists(message, { ns: 'messages' }) ? i18n.t(message, { ns: 'messages' }) : message;
