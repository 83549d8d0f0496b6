import { codeSchema, parseInput } from '@zvono/contract';
import { expect, test } from 'vitest';

test.each(['ACEK2HPX', 'acek-2hpx', ' ACEK – 2HPX\n', 'АСЕК-2НРХ', 'асек 2нрх'])(
    '%j is the code ACEK2HPX',
    (text) => {
        expect(parseInput(codeSchema, text)).toBe('ACEK2HPX');
    },
);

test.each(['ACEK2HP', 'ACEK2HPXX', 'ACEK2HP0', 'ACEK2HPЖ'])('%j is not a code', (text) => {
    expect(() => parseInput(codeSchema, text)).toThrow('invalid_code');
});
