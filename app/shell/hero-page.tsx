import { useIsFocused } from '@react-navigation/native';
import { capitalizeText, getFirstName, type ClockTime } from '@zvono/contract';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Column from '@/components/layout/Column';
import ContentColumn from '@/components/layout/ContentColumn';
import Row from '@/components/layout/Row';
import ScreenBody from '@/components/layout/ScreenBody';
import ScreenContainer from '@/components/layout/ScreenContainer';
import AppText from '@/components/ui/AppText';
import HeroBackground from '@/components/ui/HeroBackground';
import RoundButton from '@/components/ui/RoundButton';
import { useSchoolClock } from '@/hooks/use-clock';
import { useAccount } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { invalidateQueries } from '@/src/state/queryClient';
import { radii, spacing, useColors, useIsWide } from '@/src/theme';
import MembershipPill from './membership-pill';
import NotificationsButton from './notifications-button';

const STATS_OVERLAP = 40;

type Props = {
    /** The StatTiles that overlap the lower edge of the navy header. */
    stats: ReactNode;
    children: ReactNode;
    wide?: boolean;
};

function getDayPart(time: ClockTime): 'morning' | 'afternoon' | 'evening' {
    if (time < '12:00') return 'morning';
    return time < '18:00' ? 'afternoon' : 'evening';
}

function StatusBarArea(): ReactNode {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    return (
        <View style={{ height: insets.top, backgroundColor: colors.heroEnd }}>
            {isFocused ? <StatusBar style="light" /> : null}
        </View>
    );
}

/** The frame of each role's first screen: the navy header with the date and a greeting. */
export default function HeroPage({ stats, children, wide }: Props): ReactNode {
    const { t, formatDate } = useI18n();
    const colors = useColors();
    const isWide = useIsWide();
    const { date, time } = useSchoolClock();
    const name = getFirstName(useAccount().fullName);
    // A browser has no pull-to-refresh, and only the side rail has its own button.
    const needsRefreshButton = Platform.OS === 'web' && !isWide;

    const hero = (
        <View style={[styles.hero, { backgroundColor: colors.heroEnd }]}>
            <HeroBackground />
            <ContentColumn wide={wide} style={styles.heroContent}>
                <Row spread>
                    <MembershipPill />
                    <Row>
                        {needsRefreshButton ? (
                            <RoundButton
                                variant="hero"
                                icon="refresh"
                                label={t('common.refresh')}
                                onPress={invalidateQueries}
                            />
                        ) : null}
                        <NotificationsButton variant="hero" />
                    </Row>
                </Row>
                <Column gap="xxs">
                    <AppText variant="label" color="gold">
                        {capitalizeText(formatDate(date, 'longWithWeekday'))}
                    </AppText>
                    <AppText
                        variant="display"
                        color="heroText"
                        role="heading"
                        maxFontSizeMultiplier={1.4}
                    >
                        {t(`common.greeting.${getDayPart(time)}`, { name })}
                    </AppText>
                </Column>
            </ContentColumn>
        </View>
    );
    return (
        <ScreenContainer>
            <StatusBarArea />
            <ScreenBody scrollingHeader={hero} wide={wide}>
                <Row wrap fill>
                    {stats}
                </Row>
                {children}
            </ScreenBody>
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    hero: {
        marginBottom: -STATS_OVERLAP,
        borderBottomLeftRadius: radii.sheet,
        borderBottomRightRadius: radii.sheet,
        overflow: 'hidden',
    },
    heroContent: {
        gap: spacing.md,
        paddingTop: spacing.lg,
        paddingBottom: STATS_OVERLAP + spacing.md,
    },
});
