// Hermes has no Intl.PluralRules, and i18next reads it during init.
import 'intl-pluralrules';
