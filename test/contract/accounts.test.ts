import { codeSchema, parseInput } from '@zvono/contract';
import { expect, test } from 'vitest';

test.each(['ABEK2HPX', 'abek-2hpx', ' ABEK – 2HPX\n', 'АВЕК-2НРХ', 'авек 2нрх'])(
    '%j is the code ABEK2HPX',
    (text) => {
        expect(parseInput(codeSchema, text)).toBe('ABEK2HPX');
    },
);

test.each(['ABEK2HP', 'ABEK2HPXX', 'ABEK2HP0', 'ABEK2HPЖ'])('%j is not a code', (text) => {
    expect(() => parseInput(codeSchema, text)).toThrow('invalid_code');
});
