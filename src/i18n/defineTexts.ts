import type { LocalizedText } from '@zvono/contract';

export type TextTree = { [key: string]: string | TextTree };

/** Every key of the English tree, plus the `_few` plural forms that only Serbian has. */
type SerbianTexts<English> = {
    [Key in keyof English]: English[Key] extends string ? string : SerbianTexts<English[Key]>;
} & { [Key in keyof English as Key extends `${infer Base}_one` ? `${Base}_few` : never]: string };

/** `sr` is written in Cyrillic; the Latin texts are derived from it. */
export function defineTexts<English extends TextTree>(
    en: English,
    sr: SerbianTexts<NoInfer<English>>,
): { en: English; sr: TextTree } {
    return { en, sr: sr as TextTree };
}

/** One language of labels that the contract defines, because the server prints them too. */
export function selectTexts<Key extends string>(
    labels: Record<Key, LocalizedText>,
    source: keyof LocalizedText,
): Record<Key, string> {
    const entries = Object.entries<LocalizedText>(labels).map(([key, text]) => [key, text[source]]);
    return Object.fromEntries(entries);
}
