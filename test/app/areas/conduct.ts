import { screen } from '@testing-library/react-native';
import { IDS, TODAY } from '../support/accounts';
import { pressControl } from '../support/actions';
import { createScreenRenderer, TAB_ROLE } from '../support/renderApp';

const ENTRY = {
    studentId: IDS.student,
    date: TODAY,
    term: 1,
    issuedBy: IDS.staff,
    issuerName: 'Jelena Ilić',
};

const renderScreen = createScreenRenderer((api) => {
    api.setRows('/conduct-entries', [
        { ...ENTRY, id: 'grade', kind: 'behaviourGrade', value: 'vrlo dobro', reason: '' },
        { ...ENTRY, id: 'note', kind: 'commendation', value: 'Award', reason: 'First place' },
    ]);
});

test('Conduct shows the reason of a commendation', async () => {
    await renderScreen('parent', 'Conduct');
    expect(await screen.findByText('First place')).toBeOnTheScreen();
});

test("ClassConduct opens a student's behaviour grade for correction", async () => {
    await renderScreen('teacher', 'ClassConduct', { classId: IDS.class });
    await pressControl(TAB_ROLE, 'Behaviour');
    await pressControl('button', 'Kovač Ana');
    expect(await screen.findByRole('radio', { name: 'Very good' })).toBeChecked();
});
