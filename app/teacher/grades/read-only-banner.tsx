import type { SchoolYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '@/components/ui/Banner';

type Props = { year: SchoolYear };

/** Says why the reader cannot enter grades. */
export default function ReadOnlyBanner({ year }: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <Banner
            tone="info"
            icon="lock-outline"
            message={t(year.isOpen ? 'classBook.entry.otherTeacher' : 'classBook.entry.yearClosed')}
        />
    );
}
