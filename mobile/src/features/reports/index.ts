export { AssetPicker } from './components/AssetPicker';
export { ReportRow } from './components/ReportRow';
export { useNames } from './hooks/useNames';
export { useReportsOnMap } from './hooks/useReportsOnMap';
export { readOpenReports } from './reportRows';
export { ReportDetailScreen } from './screens/ReportDetailScreen';
export { ReportFormScreen } from './screens/ReportFormScreen';
export { ReportListScreen } from './screens/ReportListScreen';
