import type { ReactNode } from 'react';
import Column from '../layout/Column';
import Row from '../layout/Row';
import AppText from './AppText';
import Avatar from './Avatar';
import HeroCard from './HeroCard';
import HeroFacts from './HeroFacts';

type Props = { label: string; name: string; facts: { label: string; value: string }[] };

export default function PersonCard({ label, name, facts }: Props): ReactNode {
    return (
        <HeroCard>
            <Row gap="sm">
                <Avatar name={name} size="large" variant="gold" />
                <Column grow>
                    <AppText variant="label" color="gold">
                        {label}
                    </AppText>
                    <AppText variant="title" color="heroText">
                        {name}
                    </AppText>
                </Column>
            </Row>
            <HeroFacts facts={facts} />
        </HeroCard>
    );
}
