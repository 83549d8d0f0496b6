import { useState, type ReactNode } from 'react';
import AppText from '@/components/ui/AppText';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useI18n } from '@/src/i18n/context';
import { convertToApiError } from '@/src/services/apiError';
import Sheet from './Sheet';

export type Confirmation = {
    title: string;
    message: string;
    confirmLabel: string;
    /** The dialog closes when this resolves, and shows the error when it rejects. */
    onConfirm: () => unknown;
    /** False gives the confirm button the primary style. */
    destructive?: boolean;
};

type Props = Confirmation & { onClose: () => void };

export default function ConfirmDialog({
    title,
    message,
    confirmLabel,
    onConfirm,
    onClose,
    destructive = true,
}: Props): ReactNode {
    const { t } = useI18n();
    const [errorMessage, setErrorMessage] = useState<string>();

    async function handleConfirm(): Promise<void> {
        try {
            await onConfirm();
            onClose();
        } catch (error) {
            setErrorMessage(convertToApiError(error).message);
        }
    }

    const footer = (
        <>
            <Button
                label={confirmLabel}
                variant={destructive ? 'danger' : 'primary'}
                onPress={handleConfirm}
            />
            <Button label={t('common.cancel')} variant="text" onPress={onClose} />
        </>
    );
    return (
        <Sheet title={title} onClose={onClose} footer={footer}>
            <AppText color="muted">{message}</AppText>
            {errorMessage ? (
                <Banner tone="danger" icon="alert-circle-outline" message={errorMessage} />
            ) : null}
        </Sheet>
    );
}
