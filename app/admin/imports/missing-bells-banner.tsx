import { useState, type ReactNode } from 'react';
import Row from '@/components/layout/Row';
import Banner from '@/components/ui/Banner';
import Button from '@/components/ui/Button';
import { useBellSchedules } from '@/hooks/use-timetable';
import { useI18n } from '@/src/i18n/context';
import BellScheduleForm from '../timetable/bell-schedule-form';

type Props = { onFormClose: () => void };

/** Without a bell schedule, every imported lesson that has no times of its own is invalid. */
export default function MissingBellsBanner({ onFormClose }: Props): ReactNode {
    const { t } = useI18n();
    const isMissing = useBellSchedules().data?.length === 0;
    const [isFormOpen, setIsFormOpen] = useState(false);

    function closeForm(): void {
        setIsFormOpen(false);
        onFormClose();
    }

    return (
        <>
            {isMissing ? (
                <Banner icon="bell-ring-outline" message={t('imports.missingBells')}>
                    <Row>
                        <Button
                            compact
                            icon="plus"
                            label={t('timetableSetup.bells.add')}
                            onPress={() => setIsFormOpen(true)}
                        />
                    </Row>
                </Banner>
            ) : null}
            {isFormOpen ? <BellScheduleForm isFirst onClose={closeForm} /> : null}
        </>
    );
}
