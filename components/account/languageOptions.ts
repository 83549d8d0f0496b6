import type { Language } from '@zvono/contract';
import type { Option } from '../ui/option';

/** Each language is named in itself, so these are not translated. */
export const LANGUAGE_OPTIONS: Option<Language>[] = [
    { value: 'sr-Latn', label: 'Latinica' },
    { value: 'sr-Cyrl', label: 'Ћирилица' },
    { value: 'en', label: 'English' },
];
