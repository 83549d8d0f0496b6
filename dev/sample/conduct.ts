import type { SampleContext } from './types';

export async function seedConduct(_context: SampleContext): Promise<void> {}
