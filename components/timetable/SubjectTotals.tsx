import type { Subject, TimetableSlot } from '@zvono/contract';
import type { ReactNode } from 'react';
import Row from '@/components/layout/Row';
import Card from '@/components/ui/Card';
import Pill from '@/components/ui/Pill';
import Section from '@/components/ui/Section';
import { useI18n } from '@/src/i18n/context';
import { useProgressiveList } from '@/src/utils/useProgressiveList';

type Props = { subjects: Subject[]; slots: TimetableSlot[] };

/** The weekly lesson count of each subject, which shows what is still to be entered. */
export default function SubjectTotals({ subjects, slots }: Props): ReactNode {
    const { t } = useI18n();
    const shownSubjects = useProgressiveList(subjects, 2);
    return (
        <Section title={t('timetableSetup.editor.weeklyCount', { count: slots.length })}>
            <Card>
                <Row wrap>
                    {shownSubjects.map(({ id, name }) => {
                        const slotCount = slots.filter(({ subjectId }) => subjectId === id).length;
                        return (
                            <Pill
                                key={id}
                                label={`${name} · ${slotCount}`}
                                tone={slotCount > 0 ? 'gold' : 'neutral'}
                            />
                        );
                    })}
                </Row>
            </Card>
        </Section>
    );
}
