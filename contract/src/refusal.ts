import type * as z from 'zod';
import { absencesRefusals } from './absences/refusals';
import { accountsRefusals } from './accounts/refusals';
import { activitiesRefusals } from './activities/refusals';
import { calendarRefusals } from './calendar/refusals';
import { conductRefusals } from './conduct/refusals';
import {
    coreRefusals,
    formatDate,
    localizeText,
    type Language,
    type RefusalDefinition,
    type TextParams,
} from './core';
import { gradesRefusals } from './grades/refusals';
import { importsRefusals } from './imports/refusals';
import { invitesRefusals } from './invites/refusals';
import { linksRefusals } from './links/refusals';
import { messagesRefusals } from './messages/refusals';
import { recordBookRefusals } from './recordBook/refusals';
import { rolloverRefusals } from './rollover/refusals';
import { schoolRefusals } from './school/refusals';
import { testsRefusals } from './tests/refusals';
import { timetableRefusals } from './timetable/refusals';

export const REFUSALS = {
    ...absencesRefusals,
    ...accountsRefusals,
    ...activitiesRefusals,
    ...calendarRefusals,
    ...conductRefusals,
    ...coreRefusals,
    ...gradesRefusals,
    ...importsRefusals,
    ...invitesRefusals,
    ...linksRefusals,
    ...messagesRefusals,
    ...recordBookRefusals,
    ...rolloverRefusals,
    ...schoolRefusals,
    ...testsRefusals,
    ...timetableRefusals,
};

export type RefusalCode = keyof typeof REFUSALS;
export type RefusalBody = {
    code: RefusalCode;
    message: string;
    field?: string;
    params?: TextParams;
};

type RefusalDetails = {
    field?: string;
    /** Placeholder values. A parameter whose name ends in "date" is an ISO date to be formatted. */
    params?: TextParams;
};

export function isRefusalCode(code: string): code is RefusalCode {
    return Object.hasOwn(REFUSALS, code);
}

function formatDateParams(params: TextParams, language: Language): TextParams {
    return Object.fromEntries(
        Object.entries(params).map(([name, value]) => [
            name,
            /date$/i.test(name) && value
                ? formatDate(String(value), language, 'longWithWeekday')
                : value,
        ]),
    );
}

/** An expected rejection of a request, with a message for the user. */
export class Refusal extends Error {
    readonly code: RefusalCode;
    readonly status: number;
    readonly field?: string;
    readonly params?: TextParams;

    constructor(code: RefusalCode, { field, params }: RefusalDetails = {}) {
        super(code);
        const definition: RefusalDefinition = REFUSALS[code];
        this.code = code;
        this.status = definition.status ?? 422;
        this.field = field || definition.field;
        this.params = params;
    }

    toBody(language: Language): RefusalBody {
        const message = localizeText(
            REFUSALS[this.code],
            language,
            formatDateParams(this.params ?? {}, language),
        );
        return { code: this.code, message, field: this.field, params: this.params };
    }
}

/** A schema selects its refusal by using the refusal code as its error message. */
export function convertIssueToRefusal(issue: z.core.$ZodIssue): Refusal {
    const field = issue.path.join('.');
    const isEmpty = issue.input === undefined || issue.input === null || issue.input === '';
    if (isEmpty && issue.code !== 'custom') return new Refusal('required', { field });
    if (isRefusalCode(issue.message)) return new Refusal(issue.message, { field });
    if (issue.code === 'too_big' && ['string', 'array'].includes(issue.origin)) {
        const code = issue.origin === 'string' ? 'text_too_long' : 'too_many_items';
        return new Refusal(code, { field, params: { max: Number(issue.maximum) } });
    }
    return new Refusal('invalid_value', { field });
}

/** Returns the parsed `input`, or throws a Refusal for its first invalid field. */
export function parseInput<Schema extends z.ZodType>(
    schema: Schema,
    input: unknown,
): z.output<Schema> {
    const result = schema.safeParse(input ?? {}, { reportInput: true });
    if (!result.success) throw convertIssueToRefusal(result.error.issues[0]);
    return result.data;
}
