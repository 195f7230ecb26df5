import en from '../../src/locales/en.json';
import italian from '../../src/locales/it.json';

/** Every key, with the placeholders and tags of its text. */
function outline(strings, path = '') {
  return Object.entries(strings)
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? `${path}${key} ${[...new Set(value.match(/{{.+?}}|<\w+>/g))].sort()}`
        : outline(value, `${path}${key}.`),
    )
    .sort();
}

test('both languages have the same keys and placeholders', () => {
  expect(outline(en)).toEqual(outline(italian));
});

describe('on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  let i18n;

  beforeAll(() => {
    delete Intl.PluralRules;
    ({ i18n } = require('../../src/i18n'));
  });

  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  test('Italian is ready on import, with its plurals', () => {
    expect(
      [0, 1, 2].map(count => i18n.t('common.duration.hours', { count })),
    ).toEqual(['0 ore', '1 ora', '2 ore']);
    expect(new Intl.PluralRules('it').select(1)).toBe('one');
  });

  test.each([
    "<5 & dell'aorta",
    '{{name}}',
    '{{x}}',
    '$t(common.back)',
    '$& $1 $$',
  ])('the value %s stays as it is', name => {
    expect(i18n.t('common.remove', { name })).toBe(`Togli ${name}`);
  });

  test.each(['{{minutes}}', '{{x}}', '{{', '$t(common.back)'])(
    'the value %s leaves the next placeholder alone',
    hours => {
      expect(i18n.t('common.duration.both', { hours, minutes: 'poco' })).toBe(
        `${hours} e poco`,
      );
    },
  );
});
