/** A number, a literal that no locale translates, or a translated name. */
export type MessageValue = number | string | { readonly key: string };

/**
 * Interpolation values. `count` selects the plural form and `context` the i18next context.
 * An array needs a list format in the text: `{{values, and}}` or `{{values, or}}`.
 */
export type MessageParams = Readonly<Record<string, MessageValue | readonly MessageValue[]>>;

/** A text in the i18n namespace of a puzzle type. */
export interface Message {
  readonly key: string;
  readonly params?: MessageParams;
}
