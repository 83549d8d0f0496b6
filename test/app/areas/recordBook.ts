import { screen, waitFor } from '@testing-library/react-native';
import * as deviceFiles from '@/src/services/deviceFiles';
import { pressText } from '../support/actions';
import { buildRecordBook } from '../support/defaults/recordBook';
import { createScreenRenderer } from '../support/renderApp';

const renderScreen = createScreenRenderer((api) => {
    const subjects = [
        {
            name: 'History',
            term1Values: [5, 4],
            term2Values: [4],
            term1FinalValue: 5,
            finalValue: 4,
        },
    ];
    api.setHandler('GET /record-book', () => buildRecordBook({ subjects }));
    api.setRows('/record-books', [buildRecordBook()]);
});

test('a year page shows the final grades', async () => {
    await renderScreen('student', 'RecordBook');
    await pressText('Very good');
    expect(await screen.findByLabelText('Year: 4')).toBeOnTheScreen();
});

test('the downloaded PDF is opened under the student’s name', async () => {
    const openFile = jest.spyOn(deviceFiles, 'openFile').mockResolvedValueOnce();
    const content = new ArrayBuffer(8);
    const api = await renderScreen('teacher', 'ClassRecordBooks');
    api.setHandler('GET /record-book/pdf', () => content);
    await pressText('Kovač Ana');
    await pressText('Save as PDF');

    await waitFor(() =>
        expect(openFile).toHaveBeenCalledWith(content, 'Record book - Ana Kovač.pdf'),
    );
});
