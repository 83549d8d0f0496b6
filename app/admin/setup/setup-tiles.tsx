import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import MenuTile from '@/components/ui/MenuTile';
import { useCurrentClasses, useCurrentYear } from '@/hooks/use-school';
import { openScreen } from '@/src/navigation/navigate';

export function YearsTile(): ReactNode {
    const { t } = useTranslation();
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
    const { t } = useTranslation();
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
    const { t } = useTranslation();
    return (
        <MenuTile
            icon="tray-arrow-up"
            title={t('imports.title')}
            subtitle={t('imports.tileHint')}
            onPress={() => openScreen('Import')}
        />
    );
}
