// Hermes has no Intl.PluralRules, with which i18next picks a plural form.
import 'intl-pluralrules';
