import type { LinkGroup } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { spacing, type IconName } from '@/src/theme';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import IconWell from '../ui/IconWell';

const GROUP_ICONS: Record<LinkGroup['name'], IconName> = {
    pinned: 'pin-outline',
    school: 'town-hall',
    learning: 'lightbulb-on-outline',
    library: 'bookshelf',
    enrolment: 'school-outline',
    support: 'hand-heart-outline',
    other: 'web',
};

type Props = { name: LinkGroup['name'] };

export default function LinkGroupTitle({ name }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <Row gap="sm" style={styles.row}>
            <IconWell icon={GROUP_ICONS[name]} />
            <AppText variant="heading" role="heading" aria-level={2}>
                {t(`links.groups.${name}`)}
            </AppText>
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: spacing.sm },
});
