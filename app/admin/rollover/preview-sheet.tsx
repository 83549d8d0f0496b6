import type { NextYear, PlannedClass, RolloverSource, SchoolYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import ConfirmButton from '@/components/forms/ConfirmButton';
import Sheet from '@/components/layout/Sheet';
import RolloverPreview from '@/components/rollover/RolloverPreview';
import Banner from '@/components/ui/Banner';
import { useI18n } from '@/src/i18n/context';

type Props = {
    source: RolloverSource;
    sourceYear: SchoolYear;
    year: NextYear;
    plan: PlannedClass[];
    onConfirm: () => Promise<void>;
    onClose: () => void;
};

export default function PreviewSheet({
    source,
    sourceYear,
    year,
    plan,
    onConfirm,
    onClose,
}: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const run = source.isClosed ? 'laterRun' : 'firstRun';
    const labels = { sourceLabel: sourceYear.label, label: year.label };
    const footer = (
        <ConfirmButton
            variant="primary"
            destructive={sourceYear.isOpen}
            label={t(`rollover.${run}.action`, labels)}
            title={t(`rollover.${run}.title`, labels)}
            message={t(`rollover.${run}.message`, labels)}
            onConfirm={onConfirm}
        />
    );
    return (
        <Sheet
            title={t('rollover.preview')}
            eyebrow={t('common.studentCount', { count: source.students.length })}
            footer={footer}
            onClose={onClose}
        >
            <RolloverPreview plan={plan} />
            {sourceYear.isOpen ? (
                <Banner
                    message={t('rollover.stillRunning', {
                        ...labels,
                        date: formatDate(sourceYear.endDate, 'numeric'),
                    })}
                />
            ) : null}
        </Sheet>
    );
}
