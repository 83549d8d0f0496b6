import type { LinkGroup } from '@zvono/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '@/src/i18n/context';
import { spacing } from '@/src/theme';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import HeroCard from '../ui/HeroCard';
import Icon from '../ui/Icon';
import ListCard from '../ui/ListCard';
import LinkGroupTitle from './LinkGroupTitle';

type Props = { name: LinkGroup['name']; children: ReactNode };

export default function LinkGroupCard({ name, children }: Props): ReactNode {
    const { t } = useI18n();
    return name === 'pinned' ? (
        <HeroCard style={styles.hero}>
            <Row>
                <Icon name="pin-outline" size={16} color="gold" />
                <AppText variant="label" color="gold" role="heading" aria-level={2}>
                    {t('links.groups.pinned')}
                </AppText>
            </Row>
            {children}
        </HeroCard>
    ) : (
        <ListCard>
            <LinkGroupTitle name={name} />
            {children}
        </ListCard>
    );
}

const styles = StyleSheet.create({
    hero: { gap: 0, paddingBottom: spacing.xs, paddingRight: spacing.md },
});
