import { groupBy, matchesSearch, type Staff } from '@zvono/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import QueryView from '@/components/layout/QueryView';
import RecordList from '@/components/layout/RecordList';
import type { RecordView } from '@/components/layout/RecordRow';
import Row from '@/components/layout/Row';
import Avatar from '@/components/ui/Avatar';
import Button from '@/components/ui/Button';
import Pill from '@/components/ui/Pill';
import { useCurrentClasses, useStaff } from '@/hooks/use-school';
import { openScreen } from '@/src/navigation/navigate';
import { joinDetails } from '@/src/utils/text';
import ImportButton from '../imports/import-button';
import StaffForm from './staff-form';
import { getStaffStatus, STAFF_STATUS_TONES } from './staff-status';

type Props = { search: string; noResults: ReactElement };

export default function StaffDirectory({ search, noResults }: Props): ReactNode {
    const { t } = useTranslation();
    const query = useStaff();
    const classesByTeacher = groupBy(
        useCurrentClasses().data ?? [],
        ({ classTeacherId }) => classTeacherId,
    );
    const [isFormOpen, setIsFormOpen] = useState(false);

    function formatHomerooms({ id }: Staff): string {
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
            { title: t('setup.fullName'), flex: 1.5, renderCell: (staff) => staff.fullName },
            {
                title: t('setup.staff.role'),
                renderCell: (staff) => t(`common.roles.${staff.role}`),
            },
            { title: t('common.classTeacher'), renderCell: formatHomerooms },
            { title: t('setup.staff.login'), renderCell: renderStatusPill },
        ],
        describeItem: (staff) => ({
            title: staff.fullName,
            subtitle: joinDetails(t(`common.roles.${staff.role}`), formatHomerooms(staff)),
            leading: <Avatar name={staff.fullName} />,
            trailing: renderStatusPill(staff),
        }),
        onPress: ({ id }) => openScreen('StaffDetail', { staffId: id }),
    };
    const header = (
        <Row wrap>
            <Button
                compact
                icon="plus"
                label={t('setup.staff.add')}
                onPress={() => setIsFormOpen(true)}
            />
            <ImportButton kind="staff" />
        </Row>
    );

    return (
        <>
            <QueryView query={query}>
                {(staff) => (
                    <RecordList
                        view={view}
                        items={staff
                            .filter(({ fullName }) => matchesSearch(fullName, search))
                            .sort(
                                (first, second) => Number(first.retired) - Number(second.retired),
                            )}
                        header={header}
                        empty={noResults}
                    />
                )}
            </QueryView>
            {isFormOpen ? <StaffForm onClose={() => setIsFormOpen(false)} /> : null}
        </>
    );
}
