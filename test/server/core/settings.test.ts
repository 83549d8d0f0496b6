import { expect, test } from 'vitest';
import { parseSettings } from '../../../server/src/settings';
import { TEST_ENVIRONMENT } from '../../support/environment';

test('every missing or invalid setting is named in one error', () => {
    expect(() => parseSettings({ ...TEST_ENVIRONMENT, PORT: 'eighty' })).toThrow(
        /DATABASE_URL is not set; PORT is invalid/,
    );
});
