import type { ReactNode } from 'react';
import TileGrid from '@/components/layout/TileGrid';
import MenuTile from '@/components/ui/MenuTile';
import { useManagedClasses } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

const TEACHER_TILES = [
    { screen: 'ClassConduct', icon: 'medal-outline', text: 'conduct' },
    { screen: 'ClassActivities', icon: 'drama-masks', text: 'activities' },
] as const;

const CLASS_TEACHER_TILES = [
    { screen: 'ClassOverview', icon: 'table-large', text: 'overview' },
    { screen: 'ClassAbsences', icon: 'account-clock-outline', text: 'absences' },
    ...TEACHER_TILES,
    { screen: 'ClassRecordBooks', icon: 'card-account-details-outline', text: 'recordBooks' },
] as const;

type Props = { classId: string };

/** The screens of a class that the active staff member may open. */
export default function ClassTiles({ classId }: Props): ReactNode {
    const { t } = useI18n();
    const isManaged = useManagedClasses().data?.some(({ id }) => id === classId);
    return (
        <TileGrid>
            {(isManaged ? CLASS_TEACHER_TILES : TEACHER_TILES).map(({ screen, icon, text }) => (
                <MenuTile
                    key={screen}
                    icon={icon}
                    title={t(`classBook.links.${text}`)}
                    subtitle={t(`classBook.links.${text}Hint`)}
                    onPress={() => openScreen(screen, { classId })}
                />
            ))}
        </TileGrid>
    );
}
