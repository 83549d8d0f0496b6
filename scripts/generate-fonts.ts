import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const ICONS_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'src'];
const OUTPUT_DIRECTORY = 'assets/generated';
const QUOTED_NAME = /(?<=['"])[a-z0-9-]+(?=['"])/g;
const FORMATS_BY_EXTENSION = { ttf: 'truetype', woff2: 'woff2' } as const;
const TEXT_WEIGHTS = ['500Medium', '700Bold', '800ExtraBold'];
// Other characters are drawn in the system's font.
const TEXT_RANGES = {
    latin: [0x20, 0x36f],
    cyrillic: [0x400, 0x491],
    punctuationAndSymbols: [0x2000, 0x2265],
};

function readPackageFile(path: string): Promise<Buffer> {
    return readFile(createRequire(import.meta.url).resolve(path));
}

/** Every string literal in the app's source that could be an icon name. */
async function collectQuotedNames(): Promise<Set<string>> {
    const names = new Set<string>();
    for (const directory of SOURCE_DIRECTORIES) {
        const files = await readdir(directory, { recursive: true });
        for (const file of files.filter((name) => /\.tsx?$/.test(name))) {
            const source = await readFile(join(directory, file), 'utf8');
            for (const [name] of source.matchAll(QUOTED_NAME)) names.add(name);
        }
    }
    return names;
}

/** An unchanged file is not written, because each write makes the development server reload. */
async function writeIfChanged(fileName: string, content: Buffer): Promise<void> {
    const path = join(OUTPUT_DIRECTORY, fileName);
    if (existsSync(path) && content.equals(await readFile(path))) return;
    await writeFile(path, content);
}

async function writeSubset(
    sourcePath: string,
    codePoints: number[],
    fontName: string,
): Promise<void> {
    const source = await readPackageFile(sourcePath);
    const text = String.fromCodePoint(...codePoints);
    for (const [extension, targetFormat] of Object.entries(FORMATS_BY_EXTENSION)) {
        await writeIfChanged(
            `${fontName}.${extension}`,
            await subsetFont(source, text, { targetFormat }),
        );
    }
}

async function generateIconFont(): Promise<void> {
    const allGlyphs: Record<string, number> = JSON.parse(
        String(await readPackageFile(`${ICONS_DIRECTORY}/glyphmaps/MaterialCommunityIcons.json`)),
    );
    const quotedNames = await collectQuotedNames();
    const glyphs = Object.fromEntries(
        Object.entries(allGlyphs).filter(([name]) => quotedNames.has(name)),
    );
    await writeSubset(
        `${ICONS_DIRECTORY}/Fonts/MaterialCommunityIcons.ttf`,
        Object.values(glyphs),
        'icons',
    );
    await writeIfChanged('icon-glyphs.json', Buffer.from(JSON.stringify(glyphs)));
}

async function generateTextFonts(): Promise<void> {
    const codePoints = Object.values(TEXT_RANGES).flatMap(([first, last]) =>
        Array.from({ length: last - first + 1 }, (_item, index) => first + index),
    );
    for (const weight of TEXT_WEIGHTS) {
        const fontName = `Manrope_${weight}`;
        await writeSubset(
            `@expo-google-fonts/manrope/${weight}/${fontName}.ttf`,
            codePoints,
            fontName,
        );
    }
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await generateIconFont();
await generateTextFonts();
