import {
    capitalizeText,
    countDaysBetween,
    localizeText,
    TEST_KIND_LABELS,
    type IsoDate,
    type TestAnnouncement,
    type TestKind,
} from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import IconWell from '@/components/ui/IconWell';
import ListRow from '@/components/ui/ListRow';
import Pill from '@/components/ui/Pill';
import { useI18n } from '@/src/i18n/context';
import { spacing, type IconName } from '@/src/theme';
import { joinDetails } from '@/src/utils/text';

const MAX_SOON_DAYS = 3;

const KIND_ICONS: Record<TestKind, IconName> = {
    test: 'file-document-edit-outline',
    written: 'fountain-pen-tip',
    exam: 'school-outline',
};

type Props = {
    test: TestAnnouncement;
    today: IsoDate;
    /** Puts the date and the topic on one line and omits the kind's name. */
    compact?: boolean;
    onPress?: () => void;
};

export default function TestRow({ test, today, compact, onPress }: Props): ReactNode {
    const { t, language, formatDate, formatDay } = useI18n();
    const dayCount = countDaysBetween(today, test.date);
    const isPast = dayCount < 0;
    const date = capitalizeText(formatDate(test.date, 'shortWithWeekday'));
    const kind = localizeText(TEST_KIND_LABELS[test.kind], language);
    const countdown =
        dayCount > 1 ? t('tests.inDays', { count: dayCount }) : formatDay(test.date, today);
    const pill = isPast ? null : (
        <Pill label={countdown} tone={dayCount <= MAX_SOON_DAYS ? 'caution' : 'gold'} />
    );
    const row = {
        title: test.subjectName,
        leading: <IconWell icon={KIND_ICONS[test.kind]} tone={isPast ? 'neutral' : 'gold'} />,
        onPress,
    };
    if (compact)
        return <ListRow {...row} subtitle={joinDetails(date, test.topic)} trailing={pill} />;

    const schedule = (
        <View style={styles.schedule}>
            {pill}
            <AppText variant="captionStrong" color="muted">
                {date}
            </AppText>
        </View>
    );
    return (
        <ListRow {...row} subtitle={test.topic} trailing={schedule}>
            <AppText variant="captionStrong" color="accent">
                {kind}
            </AppText>
        </ListRow>
    );
}

const styles = StyleSheet.create({
    schedule: { alignItems: 'center', gap: spacing.xxs },
});
