import { addDays } from '@zvono/contract';
import { insertRow } from '../../server/src/db/rows';
import { runWithMutedAlerts } from './mutedAlerts';
import { getLatestSchoolDay } from './schoolDays';
import type { SampleContext, SampleSchool } from './types';

type NewsPlan = { daysAgo: number; title: string; paragraphs: string[]; forClass?: boolean };

const LATEST_GRAMMAR_NEWS: NewsPlan = {
    daysAgo: 1,
    title: 'Otvorene prijave za školska takmičenja',
    paragraphs: [
        'Učenici svih razreda mogu se prijaviti za takmičenja iz matematike, fizike, informatike i stranih jezika. Prijave primaju predmetni nastavnici do kraja naredne sedmice.',
        'Pripreme će se održavati utorkom i četvrtkom poslije šestog časa. Troje najboljih iz svakog predmeta predstavljaće školu na regionalnom takmičenju.',
    ],
};

const GRAMMAR_NEWS: NewsPlan[] = [
    {
        daysAgo: 4,
        forClass: true,
        title: 'Saglasnosti za posjetu muzeju',
        paragraphs: [
            'Poštovani roditelji, učenici su danas dobili obrasce saglasnosti za posjetu muzeju. Molim vas da ih potpisane vratite u toku sedmice.',
            'Prevoz i ulaznice obezbjeđuje škola.',
        ],
    },
    {
        daysAgo: 17,
        title: 'Biblioteka radi i poslije podne',
        paragraphs: [
            'Čitaonica je od sada otvorena svakog radnog dana od 8 do 18 časova. Stigli su i novi primjerci lektire za drugi i treći razred.',
        ],
    },
    {
        daysAgo: 29,
        title: 'Odbojkašice su prvakinje grada',
        paragraphs: [
            'Naša ekipa pobijedila je u finalu rezultatom 3:1. Čestitamo učenicama i profesoru Dejanu Lukiću!',
        ],
    },
    {
        daysAgo: 42,
        forClass: true,
        title: 'Termin za razgovore s roditeljima',
        paragraphs: [
            'Roditelje primam srijedom od 13.15 do 14.00, u kabinetu matematike. Ako vam taj termin ne odgovara, javite mi se porukom.',
        ],
    },
];

const MUSIC_NEWS: NewsPlan[] = [
    {
        daysAgo: 2,
        title: 'Vježbaonice otvorene i subotom',
        paragraphs: [
            'Četiri vježbaonice s klavirom dostupne su subotom od 9 do 14 časova. Termin se upisuje na portirnici, najkasnije dan ranije.',
        ],
    },
    {
        daysAgo: 19,
        forClass: true,
        title: 'Nove zbirke za solfeđo',
        paragraphs: [
            'Zbirke su stigle i mogu se preuzeti u nototeci. Trebaće nam od narednog časa.',
        ],
    },
    {
        daysAgo: 26,
        title: 'Pet nagrada na smotri mladih pijanista',
        paragraphs: [
            'Učenici iz klase profesorice Vesne Radić osvojili su jednu prvu, dvije druge i dvije treće nagrade. Čestitamo!',
        ],
    },
];

function insertNews(
    { transaction, today }: SampleContext,
    school: SampleSchool,
    plan: NewsPlan,
): Promise<string> {
    const [childClass] = school.classes;
    return insertRow(transaction, 'news', {
        schoolId: school.id,
        classId: plan.forClass ? childClass.id : null,
        createdBy: plan.forClass ? childClass.classTeacherId : school.adminId,
        createdAt: `${getLatestSchoolDay(addDays(today, -plan.daysAgo))}T11:${10 + plan.daysAgo}:00Z`,
        title: plan.title,
        body: plan.paragraphs.join('\n\n'),
    });
}

export async function seedNews(context: SampleContext): Promise<void> {
    const { transaction, grammarSchool, musicSchool } = context;
    await runWithMutedAlerts(transaction, async () => {
        for (const plan of GRAMMAR_NEWS) await insertNews(context, grammarSchool, plan);
        for (const plan of MUSIC_NEWS) await insertNews(context, musicSchool, plan);
    });
    await insertNews(context, grammarSchool, LATEST_GRAMMAR_NEWS);
}
