import type { RollLesson, RollStudent } from '@zvono/contract';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import RollRow from '@/components/absences/RollRow';
import SaveButton from '@/components/forms/SaveButton';
import Column from '@/components/layout/Column';
import QueryView from '@/components/layout/QueryView';
import Row from '@/components/layout/Row';
import ScreenBody from '@/components/layout/ScreenBody';
import NoStudentsState from '@/components/school/NoStudentsState';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import SplitListCard from '@/components/ui/SplitListCard';
import { useRollSheet, useSaveRollCall } from '@/hooks/use-roll-calls';
import { useI18n } from '@/src/i18n/context';
import { showSuccess } from '@/src/utils/toast';
import type { ClassBookPanelProps } from '../class-book/panel-props';

type Props = Omit<ClassBookPanelProps, 'subject'> & { lesson: RollLesson; onSaved?: () => void };

/** The ScreenBody of one lesson's roll. Give it a new `key` when `lesson` changes. */
export default function RollCallForm({ lesson, onDirtyChange, onSaved }: Props): ReactNode {
    const { t } = useI18n();

    const query = useRollSheet(lesson);
    const saveRollCall = useSaveRollCall();
    // Only the taps are kept, so what a colleague saves meanwhile still shows and is not overwritten.
    const [marks, setMarks] = useState<Record<string, boolean>>({});

    function isAbsent(student: RollStudent): boolean {
        return student.isLocked || (marks[student.id] ?? student.isAbsent);
    }

    const students = query.data?.students ?? [];
    const absentStudentIds = students.filter(isAbsent).map(({ id }) => id);
    const isDirty = students.some((student) => isAbsent(student) !== student.isAbsent);
    useEffect(() => {
        onDirtyChange(isDirty);
        return () => onDirtyChange(false);
    }, [isDirty, onDirtyChange]);

    function toggleStudent(student: RollStudent): void {
        void selectionAsync();
        setMarks({ ...marks, [student.id]: !isAbsent(student) });
    }

    async function handleSave(): Promise<void> {
        await saveRollCall({ ...lesson, absentStudentIds });
        // Taps made during the request are not saved yet.
        setMarks((latest) => (latest === marks ? {} : latest));
        showSuccess(t('absences.roll.saved'));
        onSaved?.();
    }

    const footer = (
        <Column gap="xs">
            <Row spread wrap role="status">
                <AppText variant="captionStrong" tone="success">
                    {t('absences.roll.presentCount', {
                        total: students.length - absentStudentIds.length,
                    })}
                </AppText>
                <AppText
                    variant="captionStrong"
                    tone={absentStudentIds.length > 0 ? 'danger' : 'neutral'}
                >
                    {t('absences.roll.absentCount', { total: absentStudentIds.length })}
                </AppText>
            </Row>
            <SaveButton
                label={t('absences.roll.save')}
                disabled={query.data?.isTaken && !isDirty}
                onPress={handleSave}
            />
        </Column>
    );
    return (
        <ScreenBody wide footer={students.length > 0 ? footer : null}>
            <QueryView query={query}>
                {({ isTaken }) =>
                    students.length === 0 ? (
                        <NoStudentsState />
                    ) : (
                        <>
                            {isTaken ? (
                                <Banner
                                    tone="success"
                                    icon="check-circle-outline"
                                    message={t('absences.roll.takenHint')}
                                />
                            ) : (
                                <Banner
                                    tone="gold"
                                    icon="gesture-tap"
                                    message={t('absences.roll.hint')}
                                />
                            )}
                            <SplitListCard initialRowCount={9}>
                                {students.map((student, index) => (
                                    <RollRow
                                        key={student.id}
                                        student={student}
                                        rowNumber={index + 1}
                                        isAbsent={isAbsent(student)}
                                        onToggle={() => toggleStudent(student)}
                                    />
                                ))}
                            </SplitListCard>
                        </>
                    )
                }
            </QueryView>
        </ScreenBody>
    );
}
