/**
 * Every supported language selects `one` or `other` for counts below a million. Spanish and French
 * select `many` for whole millions only, so that form is allowed and not required, as is `zero`.
 */
const REQUIRED_PLURAL_FORMS = ['one', 'other'];
const PLURAL_KEY_PATTERN = /^(.+)_(zero|one|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{(.+?)\}\}/g;

/** Texts by key, then by plural form. A text without plural forms has the form ''. */
type TextsByKey = Map<string, Map<string, string>>;

/** Describes each way in which `translation` differs in structure from `english`. */
export function findTranslationProblems(english: object, translation: object): string[] {
  const expectedTexts = groupTexts(english);
  const actualTexts = groupTexts(translation);
  const problems = [...actualTexts.keys()]
    .filter((key) => !expectedTexts.has(key))
    .map((key) => `${key}: extra key`);
  for (const [key, expectedForms] of expectedTexts) {
    const actualForms = actualTexts.get(key);
    const keyProblems = actualForms ? compareForms(expectedForms, actualForms) : ['missing key'];
    problems.push(...keyProblems.map((problem) => `${key}: ${problem}`));
  }
  return problems;
}

function compareForms(
  expectedForms: Map<string, string>,
  actualForms: Map<string, string>,
): string[] {
  // A language may inflect a text that English does not.
  const problems = (actualForms.has('') ? [] : REQUIRED_PLURAL_FORMS)
    .filter((form) => !actualForms.has(form))
    .map((form) => `missing plural form "${form}"`);
  if (actualForms.has('') && !expectedForms.has('')) {
    problems.push('missing plural forms');
  }
  for (const [form, text] of actualForms) {
    const expectedText =
      expectedForms.get(form) ?? expectedForms.get('other') ?? expectedForms.get('') ?? '';
    const expected = listPlaceholders(expectedText, form);
    const actual = listPlaceholders(text, form);
    if (actual !== expected) {
      problems.push(`placeholders [${actual}], expected [${expected}]`);
    }
    if (text.trim() === '' && expectedText.trim() !== '') {
      problems.push('empty text');
    }
    if (text.split('**').length % 2 === 0) {
      problems.push('unclosed **');
    }
  }
  return problems;
}

/** The forms `zero` and `one` may spell out the count, as in "one day". */
function listPlaceholders(text: string, form: string): string {
  const placeholders = [...text.matchAll(PLACEHOLDER_PATTERN)]
    .map((match) => match[1].replaceAll(' ', ''))
    .filter((placeholder) => !(placeholder === 'count' && ['zero', 'one'].includes(form)));
  return [...new Set(placeholders)].sort().join(' ');
}

function groupTexts(translation: object): TextsByKey {
  const texts: TextsByKey = new Map();
  for (const [fullKey, text] of flattenTexts(translation, '')) {
    const [, key = fullKey, form = ''] = PLURAL_KEY_PATTERN.exec(fullKey) ?? [];
    texts.set(key, (texts.get(key) ?? new Map()).set(form, text));
  }
  return texts;
}

export function flattenTexts(node: object, keyPrefix: string): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'object'
      ? flattenTexts(value, `${keyPrefix}${key}.`)
      : [[keyPrefix + key, String(value)]],
  );
}
