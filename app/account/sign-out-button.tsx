import type { ReactNode } from 'react';
import ConfirmButton from '@/components/forms/ConfirmButton';
import Button, { type ButtonProps } from '@/components/ui/Button';
import { useUnsentMessageCount } from '@/hooks/use-outbox';
import { useI18n } from '@/src/i18n/context';
import { signOut } from '@/src/state/session';

type Props = Required<Pick<ButtonProps, 'variant'>>;

/** Asks first when signing out would delete unsent messages. */
export default function SignOutButton({ variant }: Props): ReactNode {
    const { t } = useI18n();
    const unsentCount = useUnsentMessageCount();
    const button = { variant, icon: 'logout', label: t('account.signOut') } as const;
    if (unsentCount === 0) return <Button {...button} onPress={signOut} />;
    return (
        <ConfirmButton
            {...button}
            title={t('account.unsentTitle', { count: unsentCount })}
            message={t('account.unsentMessage')}
            onConfirm={signOut}
        />
    );
}
