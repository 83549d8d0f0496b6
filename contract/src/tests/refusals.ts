import type { RefusalTable } from '../core';
import { MAX_TESTS_PER_DAY, MAX_TESTS_PER_WEEK } from './limits';

export const testsRefusals = {
    test_day_limit: {
        field: 'date',
        en: `A class can have at most ${MAX_TESTS_PER_DAY} tests a day. The next free date is {{nextDate}}.`,
        sr: `Одјељење може имати највише ${MAX_TESTS_PER_DAY} провјере дневно. Први слободан дан је {{nextDate}}.`,
    },
    test_week_limit: {
        field: 'date',
        en: `A class can have at most ${MAX_TESTS_PER_WEEK} tests a week. The next free date is {{nextDate}}.`,
        sr: `Одјељење може имати највише ${MAX_TESTS_PER_WEEK} провјера седмично. Први слободан дан је {{nextDate}}.`,
    },
    test_no_free_date: {
        field: 'date',
        en: `A class can have at most ${MAX_TESTS_PER_DAY} tests a day and ${MAX_TESTS_PER_WEEK} a week. No later date is free this school year.`,
        sr: `Одјељење може имати највише ${MAX_TESTS_PER_DAY} провјере дневно и ${MAX_TESTS_PER_WEEK} седмично. До краја школске године нема слободног дана.`,
    },
} satisfies RefusalTable;
