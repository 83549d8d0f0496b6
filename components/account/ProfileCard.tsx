import type { Account } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import { joinDetails } from '@/src/utils/text';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import HeroCard from '../ui/HeroCard';

type Props = { account: Account };

export default function ProfileCard({ account }: Props): ReactNode {
    const { t } = useI18n();
    const roleLabels = new Set(account.memberships.map(({ role }) => t(`common.roles.${role}`)));
    return (
        <HeroCard>
            <Row gap="md">
                <Avatar name={account.fullName} size="large" variant="gold" />
                <Column grow>
                    {roleLabels.size > 0 ? (
                        <AppText variant="label" color="gold">
                            {joinDetails(...roleLabels)}
                        </AppText>
                    ) : null}
                    <AppText variant="title" color="heroText">
                        {account.fullName}
                    </AppText>
                    <AppText variant="caption" color="heroMuted">
                        {account.email}
                    </AppText>
                </Column>
            </Row>
        </HeroCard>
    );
}
