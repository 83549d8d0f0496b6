import type { BellSchedule } from '@zvono/contract';
import type { ReactNode } from 'react';
import Column from '@/components/layout/Column';
import Row from '@/components/layout/Row';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import IconWell from '@/components/ui/IconWell';
import { useI18n } from '@/src/i18n/context';
import { useFontScale } from '@/src/theme';
import { formatTimes } from '@/src/utils/lessonText';
import { joinDetails } from '@/src/utils/text';

const PERIOD_WIDTH = 138;

type Props = { schedule: BellSchedule; isDefault: boolean; onPress: () => void };

export default function BellScheduleCard({ schedule, isDefault, onPress }: Props): ReactNode {
    const { t } = useI18n();
    const minWidth = PERIOD_WIDTH * useFontScale();
    const { name, periods } = schedule;
    return (
        <Card onPress={onPress}>
            <Row gap="sm">
                <IconWell
                    icon={periods[0].start < '12:00' ? 'weather-sunset-up' : 'weather-sunset-down'}
                />
                <Column grow>
                    <AppText variant="heading">{name}</AppText>
                    <AppText variant="caption" color="muted">
                        {joinDetails(
                            t('timetable.lessonCount', { count: periods.length }),
                            isDefault && t('timetableSetup.bells.default'),
                        )}
                    </AppText>
                </Column>
                <Icon name="pencil-outline" color="accent" />
            </Row>
            <Row wrap>
                {periods.map((period, index) => (
                    <Row key={period.start} style={{ minWidth }}>
                        <IconWell small text={index + 1} />
                        <AppText>{formatTimes(period)}</AppText>
                    </Row>
                ))}
            </Row>
        </Card>
    );
}
