import { getSiteName, groupLinks, linkUrlSchema, parseInput } from '@zvono/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
    [' www.example.org ', 'https://www.example.org/'],
    ['example.org:8080/a?b=1', 'https://example.org:8080/a?b=1'],
    ['HTTP://Example.org/Page', 'http://example.org/Page'],
    ['example.org/kućni red', 'https://example.org/ku%C4%87ni%20red'],
])('the address "%s" becomes %s', (input, expectedUrl) => {
    expect(parseInput(linkUrlSchema, input)).toBe(expectedUrl);
});

test.each([
    ['javascript:alert(1)', 'link_scheme_not_allowed'],
    ['data:text/html,page', 'link_scheme_not_allowed'],
    ['mailto:office@example.org', 'link_scheme_not_allowed'],
    ['tel:116111', 'link_scheme_not_allowed'],
    ['school website', 'link_url_invalid'],
    ['/relative/page.html', 'link_url_invalid'],
    ['https://', 'link_url_invalid'],
    ['https://name:secret@example.org', 'link_url_has_credentials'],
    [`example.org/${'ć'.repeat(500)}`, 'text_too_long'],
    ['', 'required'],
])('invalid address %# is refused', (input, expectedCode) => {
    expect(() => parseInput(linkUrlSchema, input)).toThrow(expectedCode);
});

test('every accepted address is http or https and parses to itself', () => {
    const property = fc.property(fc.oneof(fc.string(), fc.webUrl(), fc.domain()), (input) => {
        const { success, data: url } = linkUrlSchema.safeParse(input);
        return !success || (/^https?:\/\//.test(url) && linkUrlSchema.parse(url) === url);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});

test('the site name omits www, the port and the path', () => {
    expect(getSiteName('https://www.example.org:8080/page')).toBe('example.org');
});

test('pinned links form the first group and leave their category', () => {
    const links = [
        { category: 'library', pinned: false },
        { category: 'school', pinned: true },
    ];
    expect(groupLinks(links)).toEqual([
        { name: 'pinned', links: [links[1]] },
        { name: 'library', links: [links[0]] },
    ]);
});
