import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';
import DiscardDialog from '@/components/layout/DiscardDialog';
import Sheet, { type SheetProps } from '@/components/layout/Sheet';
import { useI18n } from '@/src/i18n/context';
import { showSuccess } from '@/src/utils/toast';
import { useIsOffline } from '@/src/utils/useIsOffline';
import ConfirmButton from './ConfirmButton';
import { EnterKeyContext } from './enterKeyContext';
import FormError from './FormError';
import SaveButton from './SaveButton';
import { submitForm } from './submitForm';

type Props<Values extends FieldValues, Output> = Omit<SheetProps, 'footer'> & {
    form: UseFormReturn<Values, unknown, Output>;
    /** The sheet closes when this resolves, and shows the refusal when it rejects. */
    onSubmit: (values: Output) => unknown;
    submitLabel?: string;
    successMessage?: string;
    /** Adds a Delete button that asks first. */
    onDelete?: () => Promise<unknown>;
    deleteLabel?: string;
    deleteMessage?: string;
};

export default function FormSheet<Values extends FieldValues, Output>({
    form,
    onSubmit,
    submitLabel,
    successMessage,
    onDelete,
    deleteLabel,
    deleteMessage,
    onClose,
    children,
    ...titles
}: Props<Values, Output>): ReactNode {
    const { t } = useI18n();
    const { isDirty, isSubmitting } = useFormState({ control: form.control });
    const isOffline = useIsOffline();
    const [isDiscardOpen, setIsDiscardOpen] = useState(false);

    async function saveValues(values: Output): Promise<void> {
        await onSubmit(values);
        onClose();
        showSuccess(successMessage ?? t('common.saved'));
    }

    async function deleteRecord(): Promise<void> {
        await onDelete?.();
        onClose();
        showSuccess(t('common.deleted'));
    }

    async function handleSubmit(): Promise<void> {
        if (!isSubmitting) await submitForm(form, saveValues);
    }

    // On a phone the return key only closes the keyboard.
    const submitsOnEnter = Platform.OS === 'web' && !isOffline;

    const footer = (
        <>
            <FormError control={form.control} />
            <SaveButton label={submitLabel ?? t('common.save')} onPress={handleSubmit} />
        </>
    );
    return (
        <Sheet
            {...titles}
            footer={footer}
            onClose={isDirty ? () => setIsDiscardOpen(true) : onClose}
        >
            <EnterKeyContext value={submitsOnEnter ? handleSubmit : undefined}>
                {children}
            </EnterKeyContext>
            {onDelete ? (
                <ConfirmButton
                    compact
                    icon="trash-can-outline"
                    label={deleteLabel ?? t('common.delete')}
                    title={t('common.deleteTitle')}
                    message={deleteMessage ?? t('common.deleteMessage')}
                    onConfirm={deleteRecord}
                />
            ) : null}
            {isDiscardOpen ? (
                <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscardOpen(false)} />
            ) : null}
        </Sheet>
    );
}
