import type {
    ActivityCategory,
    ActivityMeeting,
    ActivityMemberStatus,
    ActivityNoteKind,
} from '@zvono/contract';

export type NotePlan = { kind: ActivityNoteKind; title: string; body: string; ageInDays: number };

export type ActivityPlan = {
    name: string;
    category: ActivityCategory;
    description: string;
    leaderName: string;
    meetings: ActivityMeeting[];
    /** The status of the sample parent's child, who otherwise is not a member. */
    childStatus?: ActivityMemberStatus;
    notes?: NotePlan[];
};

export const GRAMMAR_SCHOOL_ACTIVITIES: ActivityPlan[] = [
    {
        name: 'Hor',
        category: 'music',
        description: 'Mješoviti hor pjeva na svim školskim svečanostima i na proljećnoj smotri.',
        leaderName: 'Radmila Grbić',
        meetings: [
            { weekday: 2, start: '19:30', end: '20:45', room: 'Svečana sala' },
            { weekday: 5, start: '19:30', end: '20:30', room: 'Svečana sala' },
        ],
        childStatus: 'active',
        notes: [
            {
                kind: 'event',
                title: 'Koncert za Dan škole',
                body: 'Nastupamo za dvije sedmice u Domu kulture. Ponesite bijele košulje i crne fascikle.',
                ageInDays: 0,
            },
            {
                kind: 'result',
                title: 'Drugo mjesto na smotri horova',
                body: 'Osvojili smo 94 boda. Čestitam svima!',
                ageInDays: 24,
            },
        ],
    },
    {
        name: 'Dramska sekcija',
        category: 'drama',
        description: 'Ove godine spremamo Nušićevu „Gospođu ministarku“. Tražimo i scenografe.',
        leaderName: 'Ljiljana Đukić',
        meetings: [{ weekday: 4, start: '19:30', end: '21:00', room: 'Biblioteka' }],
        childStatus: 'active',
        notes: [
            {
                kind: 'notice',
                title: 'Podijeljene su uloge',
                body: 'Do sljedeće probe naučite tekst prvog čina.',
                ageInDays: 6,
            },
        ],
    },
    {
        name: 'Mladi matematičari',
        category: 'science',
        description: 'Zadaci kojih nema u udžbeniku i pripreme za takmičenja.',
        leaderName: 'Jelena Ilić',
        meetings: [{ weekday: 3, start: '19:30', end: '20:30', room: 'Učionica 12' }],
        notes: [
            {
                kind: 'result',
                title: 'Troje ide na regionalno takmičenje',
                body: 'Rješenja sa školskog takmičenja prolazimo u srijedu.',
                ageInDays: 9,
            },
        ],
    },
    {
        name: 'Odbojka',
        category: 'sport',
        description: 'Treninzi školske ekipe za gradsku ligu srednjih škola.',
        leaderName: 'Dejan Lukić',
        meetings: [{ weekday: 1, start: '19:30', end: '21:00', room: 'Sala' }],
        childStatus: 'finished',
    },
    {
        name: 'Robotika',
        category: 'technology',
        description: 'Sastavljamo i programiramo male robote. Predznanje nije potrebno.',
        leaderName: 'Bojan Knežević',
        meetings: [{ weekday: 3, start: '11:45', end: '13:15', room: 'Kabinet informatike' }],
    },
    {
        name: 'Ekološka sekcija',
        category: 'community',
        description: 'Brinemo o školskom vrtu i pratimo kvalitet vode u rijeci.',
        leaderName: 'Dragana Šarić',
        meetings: [{ weekday: 6, start: '10:00', end: '12:00', room: 'Školski vrt' }],
        childStatus: 'requested',
    },
];

export const MUSIC_SCHOOL_ACTIVITIES: ActivityPlan[] = [
    {
        name: 'Klavirski duo',
        category: 'music',
        description: 'Sviranje četvororučno i na dva klavira, sa koncertom na kraju polugodišta.',
        leaderName: 'Vesna Radić',
        meetings: [{ weekday: 3, start: '19:30', end: '20:30', room: 'Koncertna sala' }],
        childStatus: 'active',
        notes: [
            {
                kind: 'event',
                title: 'Interni čas',
                body: 'Sljedeće srijede sviramo Dvoržakove Slovenske igre. Roditelji su dobrodošli.',
                ageInDays: 3,
            },
        ],
    },
    {
        name: 'Gudački orkestar',
        category: 'music',
        description: 'Školski orkestar za učenike svih razreda.',
        leaderName: 'Aleksandar Gajić',
        meetings: [{ weekday: 6, start: '10:00', end: '12:30', room: 'Koncertna sala' }],
    },
    {
        name: 'Mladi kompozitori',
        category: 'art',
        description: 'Pišemo kratke komade i izvodimo ih jedni drugima.',
        leaderName: 'Miroslav Janjić',
        meetings: [{ weekday: 1, start: '19:00', end: '20:00', room: 'Učionica 3' }],
        childStatus: 'finished',
    },
];
