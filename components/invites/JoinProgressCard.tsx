import { groupBy, INVITEE_STATUSES, type InviteeStatus } from '@zvono/contract';
import type { ReactNode } from 'react';
import { useI18n } from '@/src/i18n/context';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from '../ui/AppText';
import HeroCard from '../ui/HeroCard';
import ProgressMeter from '../ui/ProgressMeter';
import InviteStatusPill from './InviteStatusPill';

type Props = { label: string; statuses: InviteeStatus[] };

export default function JoinProgressCard({ label, statuses }: Props): ReactNode {
    const { t } = useI18n();
    const groups = groupBy(statuses, (status) => status);
    const joinedCount = groups.get('joined')?.length ?? 0;
    const openStatuses = INVITEE_STATUSES.filter(
        (status) => status !== 'joined' && groups.has(status),
    );
    return (
        <HeroCard>
            <Column>
                <AppText variant="label" color="gold">
                    {label}
                </AppText>
                <AppText variant="figure" color="heroText">
                    {t('invites.progress', { joined: joinedCount, total: statuses.length })}
                </AppText>
            </Column>
            <ProgressMeter onHero label={label} value={joinedCount} max={statuses.length} />
            {openStatuses.length > 0 ? (
                <Row wrap>
                    {openStatuses.map((status) => (
                        <InviteStatusPill
                            key={status}
                            status={status}
                            count={groups.get(status)?.length}
                        />
                    ))}
                </Row>
            ) : null}
        </HeroCard>
    );
}
