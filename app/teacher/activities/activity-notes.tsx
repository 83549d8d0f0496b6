import { ACTIVITY_NOTE_KINDS, activityNoteSchema, type ActivityNote } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import NoteCard from '@/components/activities/NoteCard';
import ChoiceField from '@/components/forms/ChoiceField';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import Button from '@/components/ui/Button';
import EmptyState from '@/components/ui/EmptyState';
import RoundButton from '@/components/ui/RoundButton';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { activityNotesApi } from '@/src/services/activitiesApi';

type Props = { activityId: string; notes: ActivityNote[] };
type FormProps = { activityId: string; note?: ActivityNote; onClose: () => void };

function NoteForm({ activityId, note, onClose }: FormProps): ReactNode {
    const { t } = useI18n();
    const { saveRow, deleteRow } = useRowActions(activityNotesApi, note?.id);
    const form = useSchemaForm(
        activityNoteSchema,
        note ?? { activityId, kind: 'notice', title: '', body: '' },
    );
    const { control } = form;
    return (
        <FormSheet
            title={t(note ? 'activities.notes.edit' : 'activities.notes.add')}
            submitLabel={t(note ? 'common.save' : 'activities.notes.post')}
            form={form}
            onSubmit={saveRow}
            onDelete={deleteRow}
            onClose={onClose}
        >
            <ChoiceField
                control={control}
                name="kind"
                label={t('common.kind')}
                options={ACTIVITY_NOTE_KINDS.map((value) => ({
                    value,
                    label: t(`activities.notes.kinds.${value}`),
                }))}
            />
            <TextField control={control} name="title" label={t('activities.notes.titleField')} />
            <TextField
                control={control}
                name="body"
                label={t('activities.notes.bodyField')}
                hint={t('activities.notes.audienceHint')}
                multiline
            />
        </FormSheet>
    );
}

export function AddNoteButton({ activityId }: { activityId: string }): ReactNode {
    const { t } = useI18n();
    const [isFormOpen, setIsFormOpen] = useState(false);
    return (
        <>
            <Button
                icon="bullhorn-outline"
                label={t('activities.notes.add')}
                onPress={() => setIsFormOpen(true)}
            />
            {isFormOpen ? (
                <NoteForm activityId={activityId} onClose={() => setIsFormOpen(false)} />
            ) : null}
        </>
    );
}

export default function ActivityNotes({ activityId, notes }: Props): ReactNode {
    const { t } = useI18n();
    const { timeZone } = useMembership();
    const [editedNote, setEditedNote] = useState<ActivityNote | null>(null);
    return (
        <>
            {notes.map((note) => (
                <NoteCard
                    key={note.id}
                    note={note}
                    timeZone={timeZone}
                    action={
                        <RoundButton
                            variant="plain"
                            icon="pencil-outline"
                            label={`${t('activities.notes.edit')}: ${note.title}`}
                            onPress={() => setEditedNote(note)}
                        />
                    }
                />
            ))}
            {notes.length === 0 ? (
                <EmptyState
                    icon="bullhorn-outline"
                    title={t('activities.notes.empty')}
                    message={t('activities.notes.emptyHint')}
                />
            ) : null}
            {editedNote ? (
                <NoteForm
                    activityId={activityId}
                    note={editedNote}
                    onClose={() => setEditedNote(null)}
                />
            ) : null}
        </>
    );
}
