import {createContext} from 'react';
import type {Configuration} from '../model/settings/configuration';

export const ConfigurationContext = createContext<Configuration | null>(null);
