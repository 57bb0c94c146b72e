import {type BoxProps as RestyleBoxProps, createBox} from '@shopify/restyle';
import type {Theme} from '../theme';

export type BoxProps = RestyleBoxProps<Theme>;

export const Box = createBox<Theme>();
