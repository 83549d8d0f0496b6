import type { ReactNode } from 'react';
import EmptyState from '@/components/ui/EmptyState';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

/** The empty state of a screen that needs a class. */
export default function NoClassesState(): ReactNode {
    const { t } = useI18n();
    const isAdmin = useActiveStaff().role === 'admin';
    const action = { label: t('rollover.openClasses'), onPress: () => openScreen('Classes') };
    return (
        <EmptyState
            icon="human-male-board"
            title={t('common.noClasses')}
            message={t(isAdmin ? 'setup.classes.emptyHint' : 'common.noClassesHint')}
            action={isAdmin ? action : undefined}
        />
    );
}
