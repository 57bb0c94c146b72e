import type {Configuration} from '../../model/settings/configuration';
import type {Services} from '../Services';

export async function synchronizeFocus(
  _services: Services,
  _configuration: Configuration,
): Promise<void> {}
