import type { PersonInvitees } from '@zvono/contract';
import type { ReactNode } from 'react';
import QueryView from '@/components/layout/QueryView';
import Section from '@/components/ui/Section';
import { useI18n } from '@/src/i18n/context';
import type { QueryState } from '@/src/utils/queryState';
import InviteeList from './invitee-list';

type Props = { query: QueryState<PersonInvitees[]> };

/** The logins and invite codes of one student or staff member. */
export default function PersonAccess({ query }: Props): ReactNode {
    const { t } = useI18n();
    return (
        <Section title={t('invites.access')}>
            <QueryView query={query} hideStaleBanner>
                {(people) =>
                    people.map((person) => <InviteeList key={person.id} person={person} />)
                }
            </QueryView>
        </Section>
    );
}
