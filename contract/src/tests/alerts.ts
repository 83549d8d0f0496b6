import { formatDate, localizeText, type AlertTable, type LocalizedText } from '../core';
import { TEST_KIND_LABELS, type TestKind } from './announcements';

function defineTestAlert(title: LocalizedText, body: LocalizedText): AlertTable[string] {
    return (params, language) => {
        const values = {
            ...params,
            kind: localizeText(TEST_KIND_LABELS[params.testKind as TestKind], language),
            date: formatDate(String(params.date), language, 'longWithWeekday'),
        };
        return {
            title: localizeText(title, language, values),
            body: localizeText(body, language, values),
        };
    };
}

export const testsAlerts: AlertTable = {
    test_announced: defineTestAlert(
        { en: '{{kind}} announced', sr: '{{kind}} је најављен' },
        {
            en: '{{studentName}} · {{subjectName}}, on {{date}}',
            sr: '{{studentName}} · {{subjectName}}, {{date}}',
        },
    ),
    test_moved: defineTestAlert(
        { en: '{{kind}} moved', sr: '{{kind}} је помјерен' },
        {
            en: '{{studentName}} · {{subjectName}}, now on {{date}}',
            sr: '{{studentName}} · {{subjectName}}, нови термин је {{date}}',
        },
    ),
    test_cancelled: defineTestAlert(
        { en: '{{kind}} cancelled', sr: '{{kind}} је отказан' },
        {
            en: '{{studentName}} · {{subjectName}}, was planned for {{date}}',
            sr: '{{studentName}} · {{subjectName}}, термин је био {{date}}',
        },
    ),
};
