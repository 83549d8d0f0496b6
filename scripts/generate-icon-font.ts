import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const VENDOR_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'src'];
const OUTPUT_DIRECTORY = 'assets/generated';
const QUOTED_NAME = /(?<=['"])[a-z0-9-]+(?=['"])/g;

function readVendorFile(path: string): Promise<Buffer> {
    return readFile(createRequire(import.meta.url).resolve(`${VENDOR_DIRECTORY}/${path}`));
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

const allGlyphs: Record<string, number> = JSON.parse(
    String(await readVendorFile('glyphmaps/MaterialCommunityIcons.json')),
);
const quotedNames = await collectQuotedNames();
const usedGlyphs = Object.entries(allGlyphs).filter(([name]) => quotedNames.has(name));
const font = await subsetFont(
    await readVendorFile('Fonts/MaterialCommunityIcons.ttf'),
    String.fromCodePoint(...usedGlyphs.map(([, codePoint]) => codePoint)),
    { targetFormat: 'truetype' },
);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeIfChanged('icons.ttf', font);
await writeIfChanged(
    'icon-glyphs.json',
    Buffer.from(JSON.stringify(Object.fromEntries(usedGlyphs))),
);
