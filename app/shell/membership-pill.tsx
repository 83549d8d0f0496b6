import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { useAccount, useMembership } from '@/hooks/use-session';
import { useI18n } from '@/src/i18n/context';
import { radii, spacing, TOUCH_TARGET, useColors } from '@/src/theme';
import { formatMembershipLabel } from './membership-label';
import SwitcherSheet from './switcher-sheet';

/** Names the active membership on a navy header, and opens the switcher when there are others. */
export default function MembershipPill(): ReactNode {
    const { t } = useI18n();
    const colors = useColors();
    const membership = useMembership();
    const canSwitch = useAccount().memberships.length > 1;
    const [isOpen, setIsOpen] = useState(false);

    const label = formatMembershipLabel(membership);
    const style = [
        styles.pill,
        { backgroundColor: colors.heroControl, borderColor: colors.heroControlBorder },
    ];
    const content = (
        <>
            <Avatar name={membership.fullName} size="small" variant="gold" />
            <AppText
                variant="strong"
                color="heroText"
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
            >
                {label}
            </AppText>
        </>
    );
    if (!canSwitch) return <View style={style}>{content}</View>;
    return (
        <>
            <Touchable
                aria-label={`${t('common.switcher')}: ${label}`}
                onPress={() => setIsOpen(true)}
                style={style}
            >
                {content}
                <Icon name="chevron-down" size={18} color="heroText" />
            </Touchable>
            {isOpen ? <SwitcherSheet onClose={() => setIsOpen(false)} /> : null}
        </>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: TOUCH_TARGET,
        paddingLeft: spacing.xxs,
        paddingRight: spacing.sm,
        borderRadius: radii.card,
        borderWidth: 1,
    },
});
