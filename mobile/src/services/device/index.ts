export { connectivity } from './connectivity';
export { disk } from './disk';
export { foreground } from './foreground';
export { locator } from './locator';
export { newId } from './newId';
export { otherApps } from './otherApps';
export { settings } from './settings';
export type * from './types';
export { vault } from './vault';
