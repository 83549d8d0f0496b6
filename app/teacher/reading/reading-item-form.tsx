import { readingItemSchema, type ReadingItem } from '@zvono/contract';
import type { ReactNode } from 'react';
import ChoiceField from '@/components/forms/ChoiceField';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import { useRowActions } from '@/hooks/use-row-actions';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useI18n } from '@/src/i18n/context';
import { readingItemsApi } from '@/src/services/readingApi';

type Props = {
    subjectId: string;
    /** Undefined for a new item. */
    item?: ReadingItem;
    onClose: () => void;
};

export default function ReadingItemForm({ subjectId, item, onClose }: Props): ReactNode {
    const { t } = useI18n();
    const { saveRow, deleteRow } = useRowActions(readingItemsApi, item?.id);
    const form = useSchemaForm(
        readingItemSchema,
        item ?? { subjectId, title: '', author: '', mandatory: true },
    );
    return (
        <FormSheet
            title={t(item ? 'reading.edit' : 'reading.add')}
            form={form}
            onSubmit={saveRow}
            onDelete={deleteRow}
            deleteMessage={t('reading.deleteMessage')}
            onClose={onClose}
        >
            <TextField control={form.control} name="title" label={t('reading.bookTitle')} />
            <TextField
                control={form.control}
                name="author"
                label={t('reading.author')}
                autoCapitalize="words"
            />
            <ChoiceField
                control={form.control}
                name="mandatory"
                label={t('common.kind')}
                options={[
                    { value: true, label: t('reading.mandatory') },
                    { value: false, label: t('reading.recommended') },
                ]}
            />
        </FormSheet>
    );
}
