import { IMPORT_KINDS, LANGUAGES } from '@zvono/contract';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createSchool } from '../../support/school';
import { startTestServer } from '../../support/server';
import { convertToXlsx, listRowErrors, postImport, readRoster } from './support';

const backend = await startTestServer();
const school = await createSchool(backend);

const TITLES = ['Broj', 'Ime i prezime', 'Datum rođenja', 'Odjeljenje'];
const HEADER = TITLES.join(';');
const ROW = '1;Iva Lukić;3.4.2010;II-3';

function previewStudents(content, query = {}) {
    return postImport(school, 'students', content, { commit: 'false', ...query });
}

function previewBirthDates(...dates) {
    return previewStudents([
        HEADER,
        ...dates.map((date, index) => `${index};Iva Lukić;${date};II-3`),
    ]);
}

test.each([
    '2010-04-03',
    '03.04.2010.',
    '3. 4. 2010. god.',
    '3-4-2010',
    '3 4 2010',
    '03042010',
    '20100403',
    '2010/04/03',
    '3. април 2010.',
    'April 3, 2010',
    '2010-04-03 00:00:00',
])('%s is 3 April', async (date) => {
    expect((await previewBirthDates(date)).body.rows[0].details).toContain('3 April 2010');
});

test.each(['03/04/2010', '03.04.10'])('%s is ambiguous', async (date) => {
    expect(listRowErrors(await previewBirthDates(date))).toEqual(['C2 import_date_ambiguous']);
});

test.each([
    ['25/12/2010', '3 April 2010'],
    ['12/25/2010', '4 March 2010'],
])('%s in the column makes 03/04/2010 %s', async (otherDate, expectedDate) => {
    expect((await previewBirthDates('03/04/2010', otherDate)).body.rows[0].details).toContain(
        expectedDate,
    );
});

test('the student number 1207.0 is 1207', async () => {
    const { body } = await previewStudents([HEADER, '1207.0;Iva Lukić;3.4.2010;II-3']);
    expect(body.rows[0].details).toContain('1207');
});

test('the total under a staff list is not a person', async () => {
    const lines = ['Ime i prezime', 'Vera Lukić', 'Ukupno nastavnika: 1'];
    const { body } = await postImport(school, 'staff', lines, { commit: 'false' });
    expect(body.rows).toMatchObject([{ title: 'Vera Lukić' }]);
});

test('a date cell keeps its day', async () => {
    const birthDate = { value: new Date('2010-04-03'), format: 'mm/dd/yyyy' };
    const workbook = await writeXlsxFile([TITLES, [1, 'Iva Lukić', birthDate, 'II-3']]).toBuffer();
    expect((await previewStudents(workbook)).body.rows[0].details).toEqual([
        '1',
        'II-3',
        '3 April 2010',
    ]);
});

test.each([
    ['Ime i prezime', 'IVA LUKIĆ'],
    ['Name', 'Lukić, Iva'],
    ['Презиме и име', 'Lukić Iva'],
    ['Učenik', 'Iva\u00a0 Lukic\u0301'],
])('the column %s with %s gives Iva Lukić', async (title, name) => {
    const { body } = await previewStudents([
        HEADER.replace('Ime i prezime', title),
        ROW.replace('Iva Lukić', name),
    ]);
    expect(body.rows).toMatchObject([{ status: 'new', title: 'Iva Lukić' }]);
});

test('three words with the surname first are ambiguous', async () => {
    const response = await previewStudents([
        HEADER.replace('Ime i prezime', 'Prezime i ime'),
        ROW.replace('Iva Lukić', 'Lukić Ilić Iva'),
    ]);
    expect(listRowErrors(response)).toEqual(['B2 import_name_ambiguous']);
});

test.each(['2-3', 'II/3', 'ii3', 'II–3', 'II₃'])('%s is the class II-3', async (name) => {
    const { body } = await previewStudents([HEADER, ROW.replace('II-3', name)]);
    expect(body).toMatchObject({ counts: { new: 1 }, newClassNames: [] });
});

test('tabs are found below a title that has commas', async () => {
    const { body } = await previewStudents([
        'Spisak, II-3, 2026',
        ...[HEADER, ROW].map((line) => line.replaceAll(';', '\t')),
    ]);
    expect(body.rows).toMatchObject([{ rowNumber: 3, status: 'new' }]);
});

test('a row with an unquoted separator is an error', async () => {
    expect(listRowErrors(await previewStudents([HEADER, `${ROW};extra`]))).toEqual([
        '2 import_extra_cells',
    ]);
});

test('an unrecognised title is reported as a missing column', async () => {
    const { body } = await previewStudents([HEADER.replace('Broj', 'Oznaka'), ROW]);
    expect(body.errors).toMatchObject([{ code: 'import_column_missing', field: 'studentNo' }]);
});

test('the header match can be corrected', async () => {
    const { body } = await previewStudents([HEADER.replace('Broj', 'Oznaka'), ROW], {
        fields: 'studentNo,fullName,birthDate,className',
    });
    expect(body).toMatchObject({ errors: [], counts: { new: 1 } });
});

test('a workbook with two lists is read only after a sheet is chosen', async () => {
    const sheets = ['I-1', 'I-2'].map((sheet) => ({
        sheet,
        data: [TITLES, ['1', 'Iva Lukić', '3.4.2010', sheet]],
    }));
    const workbook = await writeXlsxFile(sheets).toBuffer();
    expect((await previewStudents(workbook)).body.errors).toMatchObject([
        { code: 'import_sheet_ambiguous' },
    ]);
    expect((await previewStudents(workbook, { sheetIndex: '1' })).body.newClassNames).toEqual([
        'I-2',
    ]);
});

test.each(IMPORT_KINDS.flatMap((kind) => LANGUAGES.map((language) => [kind, language])))(
    'every column of the %s template in %s is recognised',
    async (kind, language) => {
        const template = await school.admin.get(`/imports/${kind}/template`, {
            'Accept-Language': language,
        });
        const { body } = await postImport(school, kind, template.body);
        expect(body.errors).toMatchObject([{ code: 'import_no_rows' }]);
        expect(body.columns.filter(({ field }) => !field)).toEqual([]);
    },
);

test.each([
    [
        'a legacy code page',
        Buffer.from('Broj;Ime\n1;\xd0uri\xe6', 'latin1'),
        'import_file_unreadable',
    ],
    ['UTF-16', Buffer.from(`\ufeff${HEADER}`, 'utf16le'), 'import_file_unreadable'],
    [
        'a ZIP that is no workbook',
        zipSync({ 'note.txt': strToU8('text') }),
        'import_file_unreadable',
    ],
    ['no header', [ROW], 'import_header_missing'],
    ['an open quotation mark', [HEADER, '1;"Iva', ROW], 'import_quotes_unbalanced'],
    ['over 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1), 'import_file_too_large'],
    ['over 20,000 rows', [HEADER, ...Array(20_001).fill(ROW)], 'import_table_too_large'],
    [
        'over 30 MB unpacked',
        zipSync({ 'sheet.xml': new Uint8Array(31 * 1024 * 1024) }),
        'import_unpacked_too_large',
    ],
])('a file with %s is refused', async (_description, content, code) => {
    expect((await previewStudents(content)).body.code).toBe(code);
});

test("a value in a sheet's last cell is refused before the sheet is padded", async () => {
    const entries = unzipSync(await convertToXlsx(readRoster('clean')));
    const path = 'xl/worksheets/sheet1.xml';
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    entries[path] = strToU8(
        strFromU8(entries[path]).replace('</sheetData>', `${lastRow}</sheetData>`),
    );
    expect((await previewStudents(zipSync(entries))).body.code).toBe('import_table_too_large');
});

test('arbitrary cell values are saved or refused, never a server error', async () => {
    const cell = fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.string({ unit: 'binary-ascii' }),
        fc.string({ minLength: 130, maxLength: 140 }),
    );
    const target = await createSchool(backend);
    const property = fc.asyncProperty(fc.nat(3), cell, async (columnIndex, value) => {
        const values = ROW.split(';');
        values[columnIndex] = value;
        expect([201, 422]).toContain(
            (await postImport(target, 'students', [HEADER, values.join(';')])).status,
        );
    });
    await fc.assert(property, { seed: 8, numRuns: 80 });
});

test.each([
    ['1;Iva Lukić;40271;II-3', 'C2 import_date_is_number'],
    ['3,04E+12;Iva Lukić;3.4.2010;II-3', 'A2 import_number_rounded'],
    ['1;Iva Luki?;3.4.2010;II-3', 'B2 import_name_garbled'],
    ['1;Iva\0 Lukić;3.4.2010;II-3', 'B2 import_hidden_characters'],
    ['1;Iva Lukić;3.4.2010;02-Mar', 'D2 import_class_invalid'],
])('a value damaged by a spreadsheet is named: %j', async (row, expectedError) => {
    expect(listRowErrors(await previewStudents([HEADER, row]))).toEqual([expectedError]);
});

test('the template formats student numbers as text', async () => {
    const entries = unzipSync((await school.admin.get('/imports/students/template')).body);
    expect(strFromU8(entries['xl/worksheets/sheet1.xml'])).toMatch(/<c r="A900" s="\d+"\/>/);
    expect(strFromU8(entries['xl/styles.xml'])).toMatch(/numFmtId="49"|formatCode="@"/);
});

test('a number that a cell format pads with zeros is read as it is displayed', async () => {
    const workbook = await writeXlsxFile([
        TITLES,
        [{ value: 42, type: Number, format: '0000' }, 'Iva Lukić', '3.4.2010', 'II-3'],
        [43, 'Ivan Lukić', '3.4.2010', 'II-3'],
    ]).toBuffer();

    const { body } = await previewStudents(workbook);

    expect(body.rows.map(({ details }) => details[0])).toEqual(['0042', '43']);
});
