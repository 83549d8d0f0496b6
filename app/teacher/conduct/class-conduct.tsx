import { listConductNotes, type ConductNote, type Student } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import ConductNoteCard from '@/components/conduct/ConductNoteCard';
import ConductTotals from '@/components/conduct/ConductTotals';
import NoConductNotes from '@/components/conduct/NoConductNotes';
import QueryView from '@/components/layout/QueryView';
import SplitColumns from '@/components/layout/SplitColumns';
import NoStudentsState from '@/components/school/NoStudentsState';
import Button from '@/components/ui/Button';
import Section from '@/components/ui/Section';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { useClassConduct } from '@/hooks/use-conduct';
import { useClasses, useStudents, useYears } from '@/hooks/use-school';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { useScreenParams } from '@/src/navigation/navigate';
import { useIsWide } from '@/src/theme';
import { combineQueries } from '@/src/utils/queryState';
import Page from '../../shell/page';
import BehaviourList from './behaviour-list';
import ConductNoteForm from './conduct-note-form';

type NoteListProps = {
    notes: ConductNote[];
    students: Student[];
    /** Undefined in a closed year. */
    onEdit?: (note: ConductNote) => void;
};

function NoteList({ notes, students, onEdit }: NoteListProps): ReactNode {
    const { role, staffId } = useActiveStaff();
    if (notes.length === 0) return <NoConductNotes />;
    return (
        <>
            <ConductTotals notes={notes} />
            {notes.map((note) => {
                const canEdit = role === 'admin' || note.issuedBy === staffId;
                return (
                    <ConductNoteCard
                        key={note.id}
                        note={note}
                        studentName={students.find(({ id }) => id === note.studentId)?.fullName}
                        onPress={canEdit && onEdit ? () => onEdit(note) : undefined}
                    />
                );
            })}
        </>
    );
}

export default function ClassConductScreen(): ReactNode {
    const { t } = useI18n();
    const isWide = useIsWide();
    const { classId } = useScreenParams<'ClassConduct'>();
    const query = combineQueries({
        entries: useClassConduct(classId),
        students: useStudents({ classId }),
        classes: useClasses(),
        years: useYears(),
    });
    const [tab, setTab] = useState<'notes' | 'behaviour'>('notes');
    const [editor, setEditor] = useState<{ note?: ConductNote } | null>(null);

    const { entries = [], students = [], classes, years } = query.data ?? {};
    const schoolClass = classes?.find(({ id }) => id === classId);
    const year = years?.find(({ id }) => id === schoolClass?.yearId);
    const canAdd = (isWide || tab === 'notes') && year?.isOpen && students.length > 0;
    const tabs = [
        { value: 'notes', label: t('conduct.notesTab') },
        { value: 'behaviour', label: t('conduct.behaviour') },
    ] as const;

    function renderContent(): ReactNode {
        if (!schoolClass || !year || students.length === 0) {
            return <NoStudentsState />;
        }
        const behaviourList = (
            <BehaviourList
                schoolClass={schoolClass}
                year={year}
                students={students}
                entries={entries}
            />
        );
        const noteList = (
            <NoteList
                notes={listConductNotes(entries)}
                students={students}
                onEdit={year.isOpen ? (note) => setEditor({ note }) : undefined}
            />
        );
        if (isWide)
            return (
                <SplitColumns
                    first={<Section title={t('conduct.notesTab')}>{noteList}</Section>}
                    second={<Section title={t('conduct.behaviour')}>{behaviourList}</Section>}
                />
            );
        return tab === 'notes' ? noteList : behaviourList;
    }

    return (
        <Page
            wide
            title={t('conduct.title')}
            eyebrow={schoolClass?.name}
            toolbar={
                isWide ? null : <SegmentedControl options={tabs} value={tab} onChange={setTab} />
            }
            footer={
                canAdd ? (
                    <Button icon="plus" label={t('conduct.add')} onPress={() => setEditor({})} />
                ) : null
            }
        >
            <QueryView query={query}>{renderContent}</QueryView>
            {editor && year ? (
                <ConductNoteForm
                    note={editor.note}
                    students={students}
                    year={year}
                    onClose={() => setEditor(null)}
                />
            ) : null}
        </Page>
    );
}
