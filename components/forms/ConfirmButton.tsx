import { useState, type ReactNode } from 'react';
import ConfirmDialog, { type Confirmation } from '@/components/layout/ConfirmDialog';
import Button, { type ButtonProps } from '@/components/ui/Button';

type Props = Omit<ButtonProps, 'onPress'> & Omit<Confirmation, 'confirmLabel'>;

/** A Button that asks before it calls `onConfirm`. */
export default function ConfirmButton({
    title,
    message,
    onConfirm,
    destructive,
    ...button
}: Props): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <Button variant="danger" {...button} onPress={() => setIsOpen(true)} />
            {isOpen ? (
                <ConfirmDialog
                    title={title}
                    message={message}
                    confirmLabel={button.label}
                    destructive={destructive}
                    onConfirm={onConfirm}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
}
