import type { SchoolClass, Staff, Subject } from '@zvono/contract';
import { useState, type ReactNode } from 'react';
import ConfirmButton from '@/components/forms/ConfirmButton';
import SaveButton from '@/components/forms/SaveButton';
import QueryView from '@/components/layout/QueryView';
import SplitColumns from '@/components/layout/SplitColumns';
import EmptyState from '@/components/ui/EmptyState';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import PersonCard from '@/components/ui/PersonCard';
import RoundButton from '@/components/ui/RoundButton';
import Section from '@/components/ui/Section';
import { useInvitees } from '@/hooks/use-invites';
import { useSave } from '@/hooks/use-save';
import { useCurrentClasses, useStaff, useSubjects } from '@/hooks/use-school';
import { useActiveStaff } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { openScreen, useScreenParams } from '@/src/navigation/navigate';
import { staffApi } from '@/src/services/schoolApi';
import { combineQueries } from '@/src/utils/queryState';
import { joinDetails } from '@/src/utils/text';
import Page from '../../shell/page';
import PersonAccess from '../invites/person-access';
import StaffForm from './staff-form';
import { getStaffStatus } from './staff-status';

type ClassDuties = SchoolClass & { isClassTeacher: boolean; subjectNames: string[] };

function listDuties(
    staffId: string,
    classes: SchoolClass[],
    taughtSubjects: Subject[],
): ClassDuties[] {
    return classes
        .map((schoolClass) => ({
            ...schoolClass,
            isClassTeacher: schoolClass.classTeacherId === staffId,
            subjectNames: taughtSubjects
                .filter(({ classId }) => classId === schoolClass.id)
                .map(({ name }) => name),
        }))
        .filter(({ isClassTeacher, subjectNames }) => isClassTeacher || subjectNames.length > 0);
}

function DutiesSection({ duties }: { duties: ClassDuties[] }): ReactNode {
    const { t } = useI18n();
    return (
        <Section title={t('setup.staff.duties')}>
            {duties.length === 0 ? (
                <EmptyState
                    icon="human-male-board"
                    title={t('setup.staff.noDuties')}
                    message={t('setup.staff.noDutiesHint')}
                />
            ) : (
                <ListCard>
                    {duties.map(({ id, name, isClassTeacher, subjectNames }) => (
                        <ListRow
                            key={id}
                            leading={<IconWell icon="human-male-board" />}
                            title={name}
                            subtitle={joinDetails(
                                isClassTeacher && t('common.classTeacher'),
                                ...subjectNames,
                            )}
                            onPress={() => openScreen('ClassDetail', { classId: id })}
                        />
                    ))}
                </ListCard>
            )}
        </Section>
    );
}

function RetirementButton({ staff: { id, fullName, retired } }: { staff: Staff }): ReactNode {
    const { t } = useI18n();
    const updateStaff = useSave(staffApi.update, ['staff', 'classes', 'subjects']);
    return retired ? (
        <SaveButton
            variant="secondary"
            icon="account-reactivate-outline"
            label={t('setup.staff.reinstate')}
            onPress={() => updateStaff({ id, retired: false })}
        />
    ) : (
        <ConfirmButton
            icon="account-off-outline"
            label={t('setup.staff.retire')}
            title={t('setup.staff.retireTitle', { name: fullName })}
            message={t('setup.staff.retireMessage')}
            onConfirm={() => updateStaff({ id, retired: true })}
        />
    );
}

export default function StaffDetailScreen(): ReactNode {
    const { t } = useI18n();
    const { staffId } = useScreenParams<'StaffDetail'>();
    const isOwnRecord = useActiveStaff().staffId === staffId;
    const query = combineQueries({
        allStaff: useStaff(),
        classes: useCurrentClasses(),
        subjects: useSubjects({ teacherId: staffId }),
    });
    const accessQuery = useInvitees({ staffId });
    const [isFormOpen, setIsFormOpen] = useState(false);
    const staff = query.data?.allStaff.find(({ id }) => id === staffId);

    return (
        <Page
            wide
            title={t('setup.staff.title')}
            action={
                staff ? (
                    <RoundButton
                        icon="pencil-outline"
                        label={t('setup.staff.edit')}
                        onPress={() => setIsFormOpen(true)}
                    />
                ) : null
            }
        >
            <QueryView query={query}>
                {({ classes, subjects }) =>
                    staff ? (
                        <SplitColumns
                            first={
                                <>
                                    <PersonCard
                                        label={t(`common.roles.${staff.role}`)}
                                        name={staff.fullName}
                                        facts={[
                                            {
                                                label: t('setup.staff.login'),
                                                value: t(
                                                    `setup.staff.statuses.${getStaffStatus(staff)}`,
                                                ),
                                            },
                                        ]}
                                    />
                                    {staff.role === 'teacher' && !staff.retired ? (
                                        <DutiesSection
                                            duties={listDuties(staffId, classes, subjects)}
                                        />
                                    ) : null}
                                </>
                            }
                            second={
                                <>
                                    {staff.retired ? null : <PersonAccess query={accessQuery} />}
                                    {isOwnRecord ? null : <RetirementButton staff={staff} />}
                                </>
                            }
                        />
                    ) : (
                        <EmptyState icon="account-off-outline" title={t('setup.staff.missing')} />
                    )
                }
            </QueryView>
            {staff && isFormOpen ? (
                <StaffForm staff={staff} onClose={() => setIsFormOpen(false)} />
            ) : null}
        </Page>
    );
}
