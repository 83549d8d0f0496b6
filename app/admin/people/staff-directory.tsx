import { groupBy, matchesSearch, type Staff } from '@zvono/contract';
import type { ReactElement, ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import RecordList from '@/components/layout/RecordList';
import type { RecordView } from '@/components/layout/RecordRow';
import Avatar from '@/components/ui/Avatar';
import Pill from '@/components/ui/Pill';
import { useCurrentClasses, useStaff } from '@/hooks/use-school';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';
import { getStaffStatus, STAFF_STATUS_TONES } from './staff-status';

type Props = { search: string; noResults: ReactElement };

export default function StaffDirectory({ search, noResults }: Props): ReactNode {
    const { t } = useI18n();
    const query = useStaff();
    const classesByTeacher = groupBy(
        useCurrentClasses().data ?? [],
        ({ classTeacherId }) => classTeacherId,
    );

    function formatLedClasses({ id }: Staff): string {
        return (classesByTeacher.get(id) ?? []).map(({ name }) => name).join(', ');
    }

    function renderStatusPill(staff: Staff): ReactNode {
        const status = getStaffStatus(staff);
        return (
            <Pill tone={STAFF_STATUS_TONES[status]} label={t(`setup.staff.statuses.${status}`)} />
        );
    }

    const view: RecordView<Staff> = {
        columns: [
            { title: t('common.fullName'), flex: 1.5, renderCell: (staff) => staff.fullName },
            {
                title: t('setup.staff.role'),
                renderCell: (staff) => t(`common.roles.${staff.role}`),
            },
            { title: t('common.classTeacher'), renderCell: formatLedClasses },
            { title: t('setup.staff.login'), renderCell: renderStatusPill },
        ],
        describeItem: (staff) => ({
            title: staff.fullName,
            subtitle: joinDetails(t(`common.roles.${staff.role}`), formatLedClasses(staff)),
            leading: <Avatar name={staff.fullName} />,
            trailing: renderStatusPill(staff),
        }),
        onPress: ({ id }) => openScreen('StaffDetail', { staffId: id }),
    };

    return (
        <QueryView query={query}>
            {(staff) => (
                <RecordList
                    view={view}
                    items={staff
                        .filter(({ fullName }) => matchesSearch(fullName, search))
                        .sort((first, second) => Number(first.retired) - Number(second.retired))}
                    empty={noResults}
                />
            )}
        </QueryView>
    );
}
