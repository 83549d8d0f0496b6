import { LINK_AUDIENCES, LINK_CATEGORIES, linkSchema, type Link } from '@zvono/contract';
import type { ReactNode } from 'react';
import ChoiceField from '@/components/forms/ChoiceField';
import FormSheet from '@/components/forms/FormSheet';
import SelectField from '@/components/forms/SelectField';
import SwitchField from '@/components/forms/SwitchField';
import TextField from '@/components/forms/TextField';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { linksApi } from '@/src/services/linksApi';

const NEW_LINK = {
    title: '',
    url: '',
    description: '',
    category: 'school',
    audience: 'everyone',
    pinned: false,
} as const;

type Props = { link?: Link; onClose: () => void };

export default function LinkForm({ link, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const { schoolId } = useMembership();
    const { saveRow, deleteRow } = useRowActions(linksApi, link?.id);
    const form = useSchemaForm(linkSchema, link ?? { ...NEW_LINK, schoolId });
    const { control } = form;
    return (
        <FormSheet
            title={t(link ? 'links.edit' : 'links.add')}
            form={form}
            onSubmit={saveRow}
            onDelete={deleteRow}
            onClose={onClose}
        >
            <TextField control={control} name="title" label={t('links.fields.title')} />
            <TextField
                control={control}
                name="url"
                label={t('links.fields.url')}
                hint={t('links.fields.urlHint')}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <TextField control={control} name="description" label={t('links.fields.description')} />
            <SelectField
                control={control}
                name="category"
                label={t('links.fields.category')}
                options={LINK_CATEGORIES.map((value) => ({
                    value,
                    label: t(`links.groups.${value}`),
                }))}
            />
            <ChoiceField
                control={control}
                name="audience"
                label={t('links.fields.audience')}
                options={LINK_AUDIENCES.map((value) => ({
                    value,
                    label: t(`links.audiences.${value}`),
                }))}
            />
            <SwitchField
                control={control}
                name="pinned"
                label={t('links.fields.pinned')}
                hint={t('links.fields.pinnedHint')}
            />
        </FormSheet>
    );
}
