import type { ReactNode } from 'react';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { usePendingAbsenceCounts } from '@/hooks/use-absences';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';

/** A class teacher's classes with their pending absences. */
export default function OwnClasses(): ReactNode {
    const { t } = useI18n();
    const pendingCounts = usePendingAbsenceCounts().data ?? [];
    if (pendingCounts.length === 0) return null;
    return (
        <Section title={t('today.ownClass')}>
            <ListCard>
                {pendingCounts.map(({ classId, className, pendingCount }) => (
                    <ListRow
                        key={classId}
                        title={className}
                        subtitle={
                            pendingCount > 0
                                ? t('today.waiting', { count: pendingCount })
                                : t('absences.review.nothingPendingTitle')
                        }
                        leading={
                            <IconWell
                                icon="account-clock-outline"
                                tone={pendingCount > 0 ? 'warning' : 'success'}
                            />
                        }
                        onPress={() => openScreen('ClassAbsences', { classId })}
                    />
                ))}
            </ListCard>
        </Section>
    );
}
