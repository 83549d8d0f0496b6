import { readingItemSchema, type ReadingItem } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceField from '@/components/forms/ChoiceField';
import FormSheet from '@/components/forms/FormSheet';
import TextField from '@/components/forms/TextField';
import Button from '@/components/ui/Button';
import { useReadingItemActions } from '@/hooks/use-reading';
import { useSchemaForm } from '@/hooks/use-schema-form';

type Props = {
    subjectId: string;
    /** Undefined for a new item. */
    item?: ReadingItem;
};

function ReadingItemSheet({
    subjectId,
    item,
    title,
    onClose,
}: Props & { title: string; onClose: () => void }): ReactNode {
    const { t } = useTranslation();
    const { createItem, updateItem, deleteItem } = useReadingItemActions();
    const form = useSchemaForm(
        readingItemSchema,
        item ?? { subjectId, title: '', author: '', mandatory: true },
    );
    return (
        <FormSheet
            title={title}
            form={form}
            onSubmit={(input) => (item ? updateItem({ ...input, id: item.id }) : createItem(input))}
            onDelete={item && (() => deleteItem(item.id))}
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
                label={t('reading.kind')}
                options={[
                    { value: true, label: t('reading.mandatory') },
                    { value: false, label: t('reading.recommended') },
                ]}
            />
        </FormSheet>
    );
}

/** Opens the form that adds or edits an item. */
export default function ReadingItemButton({ subjectId, item }: Props): ReactNode {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const label = t(item ? 'reading.edit' : 'reading.add');
    return (
        <>
            <Button
                icon={item ? 'pencil-outline' : 'plus'}
                label={label}
                onPress={() => setIsOpen(true)}
            />
            {isOpen ? (
                <ReadingItemSheet
                    subjectId={subjectId}
                    item={item}
                    title={label}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}
