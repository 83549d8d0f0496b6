import type { TFunction } from 'i18next';

export function formatAudience(t: TFunction, className: string | null): string {
    return className ? t('news.classAudience', { className }) : t('common.wholeSchool');
}

/** Joins the paragraphs, so that a line limit is not spent on blank lines. */
export function formatExcerpt(body: string): string {
    return body.replace(/\s+/g, ' ');
}
