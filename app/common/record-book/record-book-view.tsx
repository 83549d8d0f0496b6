import type { RecordBook, RecordYear } from '@zvono/contract';
import type { ReactNode } from 'react';
import IdentityCard from '@/components/record-book/IdentityCard';
import YearResultRow from '@/components/record-book/YearResultRow';
import Button from '@/components/ui/Button';
import DetailRow from '@/components/ui/DetailRow';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import Section from '@/components/ui/Section';
import { useI18n } from '@/src/i18n/context';
import { downloadRecordBook } from '@/src/services/recordBookApi';
import { useIsOffline } from '@/src/utils/useIsOffline';

/** Matches "II" in "II-3" and "2" in "2b". */
const CLASS_LEVEL = /^([IVX]+\b|\d(?!\d))/;

type Props = { book: RecordBook; onOpenYear: (yearId: string) => void };

function ClassLevelWell({ year: { records } }: { year: RecordYear }): ReactNode {
    if (!records) return <IconWell icon="lock-outline" tone="neutral" />;
    const level = CLASS_LEVEL.exec(records.className)?.[0];
    return level ? <IconWell text={level} /> : <IconWell icon="school-outline" />;
}

export default function RecordBookView({ book, onOpenYear }: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const isOffline = useIsOffline();
    return (
        <>
            <IdentityCard book={book} />
            <ListCard>
                <DetailRow
                    label={t('common.birthDate')}
                    value={formatDate(book.birthDate, 'long')}
                />
                <DetailRow
                    label={t('common.classTeacher')}
                    value={book.years.at(0)?.records?.classTeacherName ?? '–'}
                />
                <DetailRow
                    label={t('recordBook.guardians')}
                    value={book.guardianNames.join(', ') || '–'}
                />
            </ListCard>
            <Section title={t('recordBook.schoolYears')}>
                <ListCard>
                    {book.years.map((year) => (
                        <YearResultRow
                            key={year.yearId}
                            leading={<ClassLevelWell year={year} />}
                            title={year.label}
                            year={year}
                            onPress={() => onOpenYear(year.yearId)}
                        />
                    ))}
                </ListCard>
            </Section>
            <Button
                icon="tray-arrow-down"
                label={t('recordBook.savePdf')}
                disabled={isOffline}
                onPress={() =>
                    downloadRecordBook(
                        book.studentId,
                        `${t('recordBook.title')} - ${book.fullName}`,
                    )
                }
            />
        </>
    );
}
