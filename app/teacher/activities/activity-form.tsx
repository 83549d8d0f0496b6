import {
    ACTIVITY_CATEGORIES,
    activitySchema,
    type Activity,
    type ActivityFormValues,
    type ActivityInput,
    type StaffMembership,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import FormSheet from '@/components/forms/FormSheet';
import SelectField from '@/components/forms/SelectField';
import SwitchField from '@/components/forms/SwitchField';
import TextField from '@/components/forms/TextField';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useStaff } from '@/hooks/use-school';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { goBack } from '@/src/navigation/navigate';
import { activitiesApi } from '@/src/services/activitiesApi';
import MeetingFields from './meeting-fields';

type Props = { activity?: Activity; onClose: () => void };

function buildDefaultValues(
    { role, staffId, schoolId }: StaffMembership,
    activity?: Activity,
): ActivityFormValues {
    if (activity) return clearDerivedSchedule(activity);
    return {
        schoolId,
        name: '',
        leaderId: role === 'teacher' ? staffId : null,
        category: 'other',
        description: '',
        schedule: '',
        meetings: [],
        acceptsRequests: true,
    };
}

/** The server words `schedule` from the meetings when it is empty. */
function clearDerivedSchedule(values: ActivityInput): ActivityInput {
    return values.meetings?.length ? { ...values, schedule: '' } : values;
}

export default function ActivityForm({ activity, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const membership = useActiveStaff();
    const { saveRow, deleteRow } = useRowActions(activitiesApi, activity?.id);
    const form = useSchemaForm(activitySchema, buildDefaultValues(membership, activity));
    const { control } = form;
    const leaderOptions = (useStaff().data ?? [])
        .filter(({ retired }) => !retired)
        .map(({ id, fullName, role }) => ({
            value: id,
            label: fullName,
            description: t(`common.roles.${role}`),
        }));

    return (
        <FormSheet
            title={t(activity ? 'activities.edit' : 'activities.add')}
            form={form}
            onSubmit={(values) => saveRow(clearDerivedSchedule(values))}
            onDelete={deleteRow && (() => deleteRow().then(goBack))}
            onClose={onClose}
        >
            <TextField control={control} name="name" label={t('activities.fields.name')} />
            <SelectField
                control={control}
                name="category"
                label={t('common.kind')}
                options={ACTIVITY_CATEGORIES.map((value) => ({
                    value,
                    label: t(`activities.categories.${value}`),
                }))}
            />
            {membership.role === 'admin' ? (
                <SelectField
                    control={control}
                    name="leaderId"
                    label={t('activities.leader')}
                    options={[{ value: null, label: t('activities.noLeader') }, ...leaderOptions]}
                />
            ) : null}
            <TextField
                control={control}
                name="description"
                label={t('activities.fields.description')}
                multiline
            />
            <MeetingFields control={control} />
            <SwitchField
                control={control}
                name="acceptsRequests"
                label={t('activities.fields.acceptsRequests')}
            />
        </FormSheet>
    );
}
