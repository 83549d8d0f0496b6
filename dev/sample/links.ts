import type { LinkInput } from '@zvono/contract';
import { insertRow } from '../../server/src/db/rows';
import type { SampleContext } from './types';

const COMMON_LINKS: LinkInput[] = [
    {
        title: 'Sajt škole',
        url: 'https://www.skola.example.org/',
        description: 'Obavještenja, kontakti i dokumenti škole.',
        pinned: true,
    },
    {
        title: 'Školski kalendar',
        url: 'https://ministarstvo.example.org/kalendar',
        description: 'Nastavni dani, raspusti i praznici.',
        pinned: true,
    },
    {
        title: 'Kućni red',
        url: 'https://skola.example.org/kucni-red',
        description: 'Prava i obaveze učenika.',
    },
    {
        title: 'Savjet roditelja',
        url: 'https://skola.example.org/savjet-roditelja',
        description: 'Članovi i zapisnici sa sjednica.',
        audience: 'parents',
    },
    {
        title: 'Obrasci za nastavnike',
        url: 'https://zbornica.example.org/obrasci',
        description: 'Planovi rada, putni nalozi i izvještaji.',
        audience: 'staff',
    },
    {
        title: 'Katalog biblioteke',
        url: 'https://biblioteka.example.org/',
        description: 'Provjerite da li je knjiga slobodna i rezervišite je.',
        category: 'library',
    },
    {
        title: 'Pedagog i psiholog',
        url: 'https://podrska.example.org/',
        description: 'Zakažite povjerljiv razgovor.',
        category: 'support',
    },
];

const GRAMMAR_SCHOOL_LINKS: LinkInput[] = [
    {
        title: 'Zbirka zadataka iz matematike',
        url: 'https://zadaci.example.org/matematika',
        description: 'Riješeni zadaci po oblastima.',
        category: 'learning',
    },
    {
        title: 'Video-lekcije',
        url: 'https://lekcije.example.org/',
        description: 'Snimljeni časovi za sva četiri razreda.',
        category: 'learning',
        audience: 'students',
    },
    {
        title: 'Upis na fakultete',
        url: 'https://upis.example.org/',
        description: 'Rokovi, prijemni ispiti i stipendije.',
        category: 'enrolment',
    },
];

const MUSIC_SCHOOL_LINKS: LinkInput[] = [
    {
        title: 'Nototeka',
        url: 'https://note.example.org/',
        description: 'Note za klavir, violinu i hor.',
        category: 'library',
    },
    {
        title: 'Vježbe sluha',
        url: 'https://solfedjo.example.org/',
        description: 'Intervali, akordi i melodijski diktati.',
        category: 'learning',
    },
];

export async function seedLinks(context: SampleContext): Promise<void> {
    const { transaction, profileIds, grammarSchool, musicSchool } = context;
    const linksBySchoolId = {
        [grammarSchool.id]: GRAMMAR_SCHOOL_LINKS,
        [musicSchool.id]: MUSIC_SCHOOL_LINKS,
    };
    for (const [schoolId, links] of Object.entries(linksBySchoolId)) {
        for (const [sortIndex, link] of [...COMMON_LINKS, ...links].entries()) {
            await insertRow(transaction, 'links', { ...link, schoolId, sortIndex });
        }
    }
    await transaction.queryRows(
        `insert into link_favourites (profile_id, link_id)
         select unnest($1::uuid[]), id from links where school_id = $2 and category = 'library'`,
        [[profileIds.parent, profileIds.student, profileIds.teacher], grammarSchool.id],
    );
}
