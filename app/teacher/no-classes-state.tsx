import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import { useActiveStaff } from '@/hooks/use-session';
import { openScreen } from '@/src/navigation/navigate';

/** The empty state of a screen that needs a class. */
export default function NoClassesState(): ReactNode {
    const { t } = useTranslation();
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
