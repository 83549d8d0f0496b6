import {
    buildAttachmentName,
    findExcuse,
    formatFileSize,
    formatNumberRanges,
    getImageResize,
} from '@zvono/contract';
import { expect, test } from 'vitest';

test.each([
    [4000, 3000, { width: 1600 }],
    [3000, 4000, { height: 1600 }],
    [1600, 1200, undefined],
    [300, 200, undefined],
])('a photo of %i × %i is resized to %j', (width, height, expected) => {
    expect(getImageResize(width, height)).toEqual(expected);
});

test.each([
    ['IMG_1.HEIC', 'image/jpeg', 'IMG_1.jpg'],
    ['scan.JPEG', 'image/jpeg', 'scan.JPEG'],
    ['Потврда 3.11', 'application/pdf', 'Потврда 3.11.pdf'],
    ['../a\\b\n.pdf', 'application/pdf', '..-a-b-.pdf'],
    ['', 'image/png', 'file.png'],
    [`${'ж'.repeat(300)}.pdf`, 'application/pdf', `${'ж'.repeat(100)}.pdf`],
])(
    'the attachment name for %j as %s is safe and has the right extension',
    (name, mime, expected) => {
        expect(buildAttachmentName(name, mime)).toBe(expected);
    },
);

test.each([
    [10, 'en', '1 KB'],
    [245_760, 'en', '240 KB'],
    [2_621_440, 'en', '2.5 MB'],
    [2_621_440, 'sr-Latn', '2,5 MB'],
])('%i bytes in %s are %s', (byteCount, language, expected) => {
    expect(formatFileSize(byteCount, language)).toBe(expected);
});

test('consecutive lesson numbers are joined into ranges', () => {
    expect(formatNumberRanges([6, 1, 3, 2, 8, 9])).toBe('1–3, 6, 8–9');
});

const EXCUSES = [
    {
        id: 'lessons',
        studentId: 'ana',
        fromDate: '2026-11-16',
        toDate: '2026-11-16',
        lessonNos: [5, 6],
    },
    { id: 'days', studentId: 'ana', fromDate: '2026-11-02', toDate: '2026-11-04', lessonNos: null },
];

test.each([
    ['ana', '2026-11-16', 5, 'lessons'],
    ['ana', '2026-11-16', 4, undefined],
    ['ana', '2026-11-02', 1, 'days'],
    ['ana', '2026-11-04', 9, 'days'],
    ['ana', '2026-11-05', 1, undefined],
    ['luka', '2026-11-03', 1, undefined],
])(
    'the absence of %s on %s, lesson %i, is covered by %s',
    (studentId, date, lessonNo, expectedId) => {
        expect(findExcuse(EXCUSES, { studentId, date, lessonNo })?.id).toBe(expectedId);
    },
);
