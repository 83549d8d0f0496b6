import { activityMemberSchema, type Activity, type Student } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useActivityFormat } from '@/components/activities/useActivityFormat';
import FormSheet from '@/components/forms/FormSheet';
import { listStudentOptions } from '@/components/forms/options';
import SelectField from '@/components/forms/SelectField';
import { useSave } from '@/hooks/use-save';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { activityMembersApi } from '@/src/services/activitiesApi';

type Props = { students: Student[]; activities: Activity[]; onClose: () => void };

export default function ClassMemberForm({ students, activities, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const { formatSchedule } = useActivityFormat();
    const createMember = useSave(activityMembersApi.create, ['activity-members']);
    const form = useSchemaForm(activityMemberSchema, { studentId: '', activityId: '' });
    const studentOptions = listStudentOptions(students);
    const activityOptions = activities
        .filter(({ archived }) => !archived)
        .map((activity) => ({
            value: activity.id,
            label: activity.name,
            description: formatSchedule(activity),
        }));
    return (
        <FormSheet
            title={t('activities.addMember')}
            form={form}
            onSubmit={createMember}
            onClose={onClose}
        >
            <SelectField
                control={form.control}
                name="studentId"
                label={t('common.student')}
                options={studentOptions}
            />
            <SelectField
                control={form.control}
                name="activityId"
                label={t('activities.activity')}
                hint={t('activities.createHint')}
                options={activityOptions}
            />
        </FormSheet>
    );
}
