import type { SampleContext } from './types';

export async function seedLinks(_context: SampleContext): Promise<void> {}
