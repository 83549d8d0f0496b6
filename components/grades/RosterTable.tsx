import {
    formatAverage,
    isFailingAverage,
    listGradeValues,
    localizeText,
    REFUSALS,
    summarizePeriod,
    type RosterStudent,
    type Term,
} from '@zvono/contract';
import { useRef, type ReactNode, type RefCallback, type RefObject } from 'react';
import { StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { selectInputText } from '@/components/forms/selectInputText';
import TextBox from '@/components/forms/TextBox';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import ListCard from '@/components/ui/ListCard';
import Pill from '@/components/ui/Pill';
import { TableHeader, TableRow, type TableColumn } from '@/components/ui/Table';
import { useI18n } from '@/src/i18n/context';
import { spacing, TOUCH_TARGET } from '@/src/theme';
import DraftGradePicker from './DraftGradePicker';
import GradeWellRow from './GradeWellRow';
import { parseDraftGrade, type RosterProps, type RosterRowProps } from './rosterProps';

const ROW_OFFSET_BY_KEY: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

type EntryCellProps = {
    studentName: string;
    text: string;
    inputRef: RefCallback<TextInput>;
    onChange: (text: string) => void;
    onFocus: () => void;
    onMoveFocus: (rowOffset: number) => void;
};

function EntryCell({ inputRef, onFocus, onMoveFocus, ...entry }: EntryCellProps): ReactNode {
    const { t, language } = useI18n();
    const isInvalid = entry.text !== '' && parseDraftGrade(entry.text) === null;

    function handleKeyPress(event: TextInputKeyPressEvent): void {
        const rowOffset = ROW_OFFSET_BY_KEY[event.nativeEvent.key];
        if (!rowOffset) return;
        event.preventDefault();
        onMoveFocus(rowOffset);
    }

    return (
        <Column gap="xxs" style={styles.entry}>
            <Row gap="sm">
                <TextBox
                    ref={inputRef}
                    label={t('classBook.entry.newGradeFor', { name: entry.studentName })}
                    value={entry.text}
                    onChangeText={(text) => entry.onChange(text.trim())}
                    onFocus={onFocus}
                    onKeyPress={handleKeyPress}
                    onSubmitEditing={() => onMoveFocus(1)}
                    error={isInvalid}
                    inputMode="numeric"
                    autoComplete="off"
                    enterKeyHint="next"
                    submitBehavior="submit"
                    style={styles.input}
                />
                <DraftGradePicker {...entry} skipsKeyboardFocus />
            </Row>
            {isInvalid ? (
                <AppText variant="captionStrong" tone="danger" role="alert">
                    {localizeText(REFUSALS.grade_out_of_range, language)}
                </AppText>
            ) : null}
        </Column>
    );
}

function useColumns({
    year,
    term,
}: Pick<RosterProps, 'year' | 'term'>): TableColumn<RosterStudent>[] {
    const { t, language } = useI18n();
    const startedTerms: Term[] = term === 1 ? [1] : [1, 2];
    return [
        { title: t('common.student'), flex: 2, renderCell: ({ listName }) => listName },
        ...startedTerms.map((columnTerm): TableColumn<RosterStudent> => ({
            title: t(`common.periods.${columnTerm}`),
            flex: 4 / startedTerms.length,
            renderCell(student) {
                const values = listGradeValues(summarizePeriod(student, year, columnTerm).grades);
                return values.length === 0 && columnTerm === term ? (
                    <Pill tone="caution" label={t('classBook.entry.noneThisTerm')} />
                ) : (
                    <GradeWellRow values={values} />
                );
            },
        })),
        {
            title: t('grades.average'),
            renderCell(student) {
                const { average } = summarizePeriod(student, year, 'year');
                return (
                    <AppText
                        variant="heading"
                        tone={isFailingAverage(average) ? 'danger' : undefined}
                    >
                        {formatAverage(average, language)}
                    </AppText>
                );
            },
        },
    ];
}

type StudentRowProps = Omit<RosterRowProps, 'year' | 'term'> & {
    index: number;
    columns: TableColumn<RosterStudent>[];
    /** The text boxes of all rows, by row index. */
    inputsRef: RefObject<(TextInput | null)[]>;
};

function StudentRow({
    student,
    index,
    columns,
    text,
    inputsRef,
    onDraftChange,
    onOpenStudent,
}: StudentRowProps): ReactNode {
    function selectDraftText(): void {
        const input = inputsRef.current[index];
        if (input && text) selectInputText(input, text);
    }

    return (
        <Row gap="md">
            <Column grow>
                <TableRow
                    columns={columns}
                    item={student}
                    onPress={() => onOpenStudent(student.id)}
                />
            </Column>
            {onDraftChange ? (
                <EntryCell
                    studentName={student.fullName}
                    text={text}
                    inputRef={(input) => {
                        inputsRef.current[index] = input;
                    }}
                    onChange={(newText) => onDraftChange(student.id, newText)}
                    onFocus={selectDraftText}
                    onMoveFocus={(rowOffset) => inputsRef.current[index + rowOffset]?.focus()}
                />
            ) : null}
        </Row>
    );
}

/** The grade book on a wide screen. Enter and the arrow keys move between the students' boxes. */
export default function RosterTable({
    students,
    draft,
    onDraftChange,
    onOpenStudent,
    year,
    term,
}: RosterProps): ReactNode {
    const { t } = useI18n();
    const columns = useColumns({ year, term });
    const inputsRef = useRef<(TextInput | null)[]>([]);

    return (
        <ListCard>
            <Row gap="md">
                <Column grow>
                    <TableHeader columns={columns} />
                </Column>
                {onDraftChange ? (
                    <View style={styles.entry}>
                        <AppText variant="label" color="accent">
                            {t('classBook.entry.newGrade')}
                        </AppText>
                    </View>
                ) : null}
            </Row>
            {students.map((student, index) => (
                <StudentRow
                    key={student.id}
                    student={student}
                    index={index}
                    columns={columns}
                    text={draft[student.id] ?? ''}
                    inputsRef={inputsRef}
                    onDraftChange={onDraftChange}
                    onOpenStudent={onOpenStudent}
                />
            ))}
        </ListCard>
    );
}

const styles = StyleSheet.create({
    entry: { width: 316, paddingVertical: spacing.xs },
    input: { width: 60, height: TOUCH_TARGET, textAlign: 'center' },
});
