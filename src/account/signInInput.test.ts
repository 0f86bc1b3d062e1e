import { applyCodeInput, parseEmail } from './signInInput';

describe('parseEmail', () => {
  it('removes case and surrounding spaces', () => {
    expect(parseEmail('  Player@Example.com ')).toBe('player@example.com');
  });

  it('accepts an address in another script', () => {
    expect(parseEmail('ана@пример.бг')).toBe('ана@пример.бг');
  });

  it.each(['', 'ana', 'ana@', 'ana@example', 'ana@example..com', 'a na@example.com'])(
    'rejects "%s"',
    (text) => {
      expect(parseEmail(text)).toBeNull();
    },
  );
});

describe('applyCodeInput', () => {
  it.each(['481 602', ' 4 8 1 6 0 2\n', '481-602', 'Code: 481602'])('reads "%s"', (text) => {
    expect(applyCodeInput('', text)).toBe('481602');
  });

  it('ignores digits after the sixth', () => {
    expect(applyCodeInput('', '4816029')).toBe('481602');
  });

  it('replaces a partial code with a pasted one', () => {
    expect(applyCodeInput('48', '48 123 456')).toBe('123456');
  });

  it('starts again when a digit is typed after a full code', () => {
    expect(applyCodeInput('481602', '4816027')).toBe('7');
  });
});
