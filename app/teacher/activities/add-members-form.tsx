import { activityMemberBatchSchema, type Activity } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import CandidatePicker from '@/components/activities/CandidatePicker';
import FormSheet from '@/components/forms/FormSheet';
import QueryView from '@/components/layout/QueryView';
import { useActivityCandidates } from '@/hooks/use-activities';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { addActivityMembers } from '@/src/services/activitiesApi';

type Props = { activity: Activity; formerStudentIds: string[]; onClose: () => void };

export default function AddMembersForm({ activity, formerStudentIds, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const query = useActivityCandidates(activity.id);
    const saveMembers = useSave(addActivityMembers, ['activity-members']);
    const form = useSchemaForm(activityMemberBatchSchema, {
        activityId: activity.id,
        studentIds: [],
    });
    const selectedIds = useWatch({ control: form.control, name: 'studentIds' });
    return (
        <FormSheet
            eyebrow={activity.name}
            title={t('activities.addMembers')}
            submitLabel={t('activities.addSelected', { total: selectedIds.length })}
            form={form}
            onSubmit={saveMembers}
            onClose={onClose}
        >
            <QueryView query={query} hideStaleBanner>
                {(candidates) => (
                    <CandidatePicker
                        candidates={candidates}
                        formerStudentIds={formerStudentIds}
                        selectedIds={selectedIds}
                        onChange={(ids) =>
                            form.setValue('studentIds', ids, {
                                shouldDirty: true,
                                shouldValidate: ids.length > 0,
                            })
                        }
                    />
                )}
            </QueryView>
        </FormSheet>
    );
}
