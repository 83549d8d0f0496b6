import type { SchoolYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import Banner from '@/components/ui/Banner';
import { useI18n } from '@/src/i18n/context';

type Props = { year: SchoolYear };

/** Says why the reader cannot enter grades. */
export default function ReadOnlyBanner({ year }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <Banner
            tone="info"
            icon="lock-outline"
            message={t(year.isOpen ? 'classBook.entry.otherTeacher' : 'classBook.entry.yearClosed')}
        />
    );
}
