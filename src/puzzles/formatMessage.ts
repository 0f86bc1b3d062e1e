import type { Message, MessageValue } from '../engine/message';
import type { PuzzleTranslator } from '../i18n/puzzleTranslator';

/** Renders `message` without markup, for an accessibility label. */
export function formatPlainMessage(translate: PuzzleTranslator, message: Message): string {
  return formatMessage(translate, message).replaceAll('**', '');
}

/** Renders `message` with every value wrapped in `**`, which `RichText` shows in bold. */
export function formatMessage(translate: PuzzleTranslator, { key, params = {} }: Message): string {
  const formatValue = (value: MessageValue): string =>
    `**${typeof value === 'object' ? translate(value.key) : value}**`;
  const replace = Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.map(formatValue) : formatValue(value as MessageValue),
    ]),
  );
  return translate(key, { count: params.count, context: params.context, replace });
}
