import type {ComponentType} from 'react';

/** A feature's pushed screens by route name. A screen reads its params with `useRoute`. */
export type ScreenRegistry<ParamList> = Record<keyof ParamList, ComponentType>;
