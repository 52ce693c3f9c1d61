import { createI18n } from './create-i18n';
import { LANGUAGES } from './languages';

it.each([
  [['kn', 'en'], 'kn'],
  [['bn', 'hi'], 'hi'],
  [['bn'], 'en'],
  [[], 'en'],
])('starts a phone with the languages %j in %s', (deviceLanguageCodes, expected) => {
  expect(createI18n(deviceLanguageCodes).language).toBe(expected);
});

it('fills in a limit without the caller passing it', () => {
  expect(createI18n(['en']).t('errors.input.fare.above_maximum')).toBe('The fare can be at most ₹10,000.');
});

it.each(["St. John's <Gate> & Co", '$t(common.retry)', '{{maxFare}}', '$& $1'])(
  "inserts the user's text %s unchanged",
  (address) => {
    const text = createI18n(['en']).t('common.emergency.distanceFromAddress', { distance: '1 km', address });

    expect(text).toBe(`About 1 km from ${address}`);
  },
);

describe('without Intl.PluralRules, as in Hermes', () => {
  const { PluralRules } = Intl;
  beforeEach(() => void Object.assign(Intl, { PluralRules: undefined }));
  afterEach(() => void Object.assign(Intl, { PluralRules }));

  it.each(LANGUAGES)('selects the singular only for 1 in %s', (language) => {
    const i18n = createI18n([language]);
    i18n.addResourceBundle(language, 'test', { form_one: 'singular', form_other: 'plural' });

    const forms = [0, 1, 2].map((count) => i18n.t('test:form', { count }));

    expect(forms).toEqual(['plural', 'singular', 'plural']);
  });
});
