import {
    defineAlert,
    formatDate,
    localizeText,
    type AlertTable,
    type LocalizedText,
} from '../core';
import { TEST_KIND_LABELS, type TestKind } from './announcements';

function defineTestAlert(title: LocalizedText, details: LocalizedText): AlertTable[string] {
    return defineAlert(
        ({ testKind }, language) =>
            localizeText(title, language, {
                kind: localizeText(TEST_KIND_LABELS[testKind as TestKind], language),
            }),
        ({ subjectName, date }, language) =>
            localizeText(details, language, {
                subjectName,
                date: formatDate(String(date), language, 'longWithWeekday'),
            }),
    );
}

export const testsAlerts: AlertTable = {
    test_announced: defineTestAlert(
        { en: '{{kind}} announced', sr: '{{kind}} је најављен' },
        {
            en: '{{subjectName}}, on {{date}}',
            sr: '{{subjectName}}, {{date}}',
        },
    ),
    test_moved: defineTestAlert(
        { en: '{{kind}} moved', sr: '{{kind}} је помјерен' },
        {
            en: '{{subjectName}}, now on {{date}}',
            sr: '{{subjectName}}, нови термин је {{date}}',
        },
    ),
    test_cancelled: defineTestAlert(
        { en: '{{kind}} cancelled', sr: '{{kind}} је отказан' },
        {
            en: '{{subjectName}}, was planned for {{date}}',
            sr: '{{subjectName}}, термин је био {{date}}',
        },
    ),
};
