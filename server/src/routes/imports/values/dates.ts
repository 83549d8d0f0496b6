import { dateSchema, formatDate, normalizeForSearch, Refusal, type IsoDate } from '@zvono/contract';

/** How a column orders dates written with slashes; null when its values do not prove either order. */
type SlashDateOrder = 'dayFirst' | 'monthFirst' | null;
type DateParts = [year: string, month: string, day: string];

const MONTH_COUNT = 12;
const SLASH_DATE = /^(\d{1,2}) ?\/ ?(\d{1,2}) ?\//;
// A time with an offset is not dropped unless it is midnight, because it may shift the date.
const TIME_SUFFIX = /[t ](?:\d{1,2}:\d\d(?::\d\d)?(?: [ap]m)?|00:00:00(?:\.0+)?(?:z|[+-][\d:]+)?)$/;
const YEAR_WORD_SUFFIX = /(?<=[\d. ])g(?:od(?:ine)?)?\.?$/;

const MONTH_BY_PREFIX = new Map(
    Array.from({ length: MONTH_COUNT }, (_item, index) => index).flatMap((index) =>
        (['en', 'sr-Latn'] as const).map((language): [string, string] => [
            formatDate(new Date(2000, index), language, 'monthShort').toLowerCase(),
            String(index + 1),
        ]),
    ),
);

export function detectSlashDateOrder(texts: string[]): SlashDateOrder {
    const matches = texts.map((text) => SLASH_DATE.exec(text)).filter((match) => match !== null);
    const hasDayFirst = matches.some(([, first]) => Number(first) > MONTH_COUNT);
    const hasMonthFirst = matches.some(([, , second]) => Number(second) > MONTH_COUNT);
    if (hasDayFirst === hasMonthFirst) return null;
    return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/** YYYYMMDD or DDMMYYYY. They cannot be confused, since no month is numbered 19 or 20. */
function splitCompactDate(digits: string): DateParts {
    return Number(digits.slice(4, 6)) > MONTH_COUNT
        ? [digits.slice(4), digits.slice(2, 4), digits.slice(0, 2)]
        : [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)];
}

function splitSlashDate([first, second, year]: string[], order: SlashDateOrder): DateParts {
    if (Number(second) > MONTH_COUNT || order === 'monthFirst') return [year, first, second];
    if (Number(first) > MONTH_COUNT || order === 'dayFirst' || Number(first) === Number(second))
        return [year, second, first];
    throw new Refusal('import_date_ambiguous');
}

function splitDate(text: string, slashOrder: SlashDateOrder): DateParts {
    if (/^\d{8}$/.test(text)) return splitCompactDate(text);
    if (/^\d{5}$/.test(text)) throw new Refusal('import_date_is_number');
    const tokens = text.match(/\d+|[a-z]+/g) ?? [];
    if (tokens.length !== 3) throw new Refusal('import_date_invalid');
    const [first, second, third] = tokens.map(
        (token) => MONTH_BY_PREFIX.get(token.slice(0, 3)) ?? token,
    );
    if (first.length === 4) return [first, second, third];
    if (third.length === 2) throw new Refusal('import_date_ambiguous');
    if (SLASH_DATE.test(text)) return splitSlashDate(tokens, slashOrder);
    const startsWithMonthName = /^[a-z]/.test(text);
    return startsWithMonthName ? [third, first, second] : [third, second, first];
}

export function parseDate(text: string, slashOrder: SlashDateOrder): IsoDate {
    const dateText = normalizeForSearch(text)
        .replace(TIME_SUFFIX, '')
        .replace(YEAR_WORD_SUFFIX, '');
    const date = splitDate(dateText, slashOrder)
        .map((part) => part.padStart(2, '0'))
        .join('-');
    if (!dateSchema.safeParse(date).success) throw new Refusal('import_date_invalid');
    return date;
}
