export interface Compass {}
