export { CheckSheet } from './components/CheckSheet';
export { ChecksLink } from './components/ChecksLink';
export { ConditionNotice } from './components/ConditionNotice';
export { RecentChecks } from './components/RecentChecks';
export { useChecking } from './hooks/useChecking';
export type { Checking } from './hooks/useChecking';
export { ValveChecksScreen } from './screens/ValveChecksScreen';
export { useSheetRequest } from './hooks/useSheetRequest';
export type { SheetState } from './hooks/useSheetRequest';
