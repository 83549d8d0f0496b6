import type { SampleContext } from './types';

export async function seedNews(_context: SampleContext): Promise<void> {}
