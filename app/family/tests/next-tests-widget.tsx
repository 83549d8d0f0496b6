import { splitTestsByDate } from '@zvono/contract';
import type { ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import TestRow from '@/components/tests/TestRow';
import IconWell from '@/components/ui/IconWell';
import ListCard from '@/components/ui/ListCard';
import ListRow from '@/components/ui/ListRow';
import Section from '@/components/ui/Section';
import { useToday } from '@/hooks/use-clock';
import { useStudentTests } from '@/hooks/use-tests';
import { useI18n } from '@/src/i18n/context';
import { openScreen } from '@/src/navigation/navigate';
import { mapQuery } from '@/src/utils/queryState';

const MAX_TEST_COUNT = 3;

function openTests(): void {
    openScreen('Tests');
}

export default function NextTestsWidget(): ReactNode {
    const { t } = useI18n();
    const today = useToday();
    const query = mapQuery(useStudentTests(), (tests) =>
        splitTestsByDate(tests, today).upcoming.slice(0, MAX_TEST_COUNT),
    );
    const empty = (
        <ListCard>
            <ListRow
                title={t('tests.noUpcoming')}
                subtitle={t('tests.noUpcomingHint')}
                leading={<IconWell icon="calendar-check-outline" />}
            />
        </ListCard>
    );
    return (
        <Section
            title={t('tests.nextTests')}
            action={{ label: t('common.seeAll'), onPress: openTests }}
        >
            <QueryView hideStaleBanner query={query} empty={empty}>
                {(tests) => (
                    <ListCard>
                        {tests.map((test) => (
                            <TestRow
                                key={test.id}
                                compact
                                test={test}
                                today={today}
                                onPress={openTests}
                            />
                        ))}
                    </ListCard>
                )}
            </QueryView>
        </Section>
    );
}
