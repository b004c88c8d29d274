// Hermes lacks crypto.getRandomValues, TextDecoder and Intl.PluralRules. Import this module first.
import '@bacons/text-decoder/install';
import 'intl-pluralrules';
import 'react-native-get-random-values';
