import type { ReactNode } from 'react';
import MenuTile from '@/components/ui/MenuTile';
import { useCurrentClasses, useCurrentYear } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

export function YearsTile(): ReactNode {
    const { t } = useI18n();
    const year = useCurrentYear().data;
    return (
        <MenuTile
            icon="calendar-range"
            title={t('setup.years.title')}
            subtitle={year === null ? t('setup.years.empty') : year?.label}
            onPress={() => openScreen('Years')}
        />
    );
}

export function ClassesTile(): ReactNode {
    const { t } = useI18n();
    const classes = useCurrentClasses().data;
    const subtitle = classes?.length
        ? t('setup.classes.count', { count: classes.length })
        : t('common.noClasses');
    return (
        <MenuTile
            icon="human-male-board"
            title={t('setup.classes.title')}
            subtitle={classes && subtitle}
            onPress={() => openScreen('Classes')}
        />
    );
}

export function ImportTile(): ReactNode {
    const { t } = useI18n();
    return (
        <MenuTile
            icon="tray-arrow-up"
            title={t('imports.title')}
            subtitle={t('imports.tileHint')}
            onPress={() => openScreen('Import')}
        />
    );
}
