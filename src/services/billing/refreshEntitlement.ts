import type {Services} from '../Services';

export async function refreshEntitlement(_services: Services): Promise<void> {}
