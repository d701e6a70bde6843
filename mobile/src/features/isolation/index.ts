export { AssetCard } from './components/AssetCard';
export { SectionPage } from './components/SectionPage';
export { TraceFindings } from './components/TraceFindings';
export { TraceNotices } from './components/TraceNotices';
export { TracePage } from './components/TracePage';
export { useDry } from './hooks/useDry';
export type { Dry } from './hooks/useDry';
export { TraceScreen } from './screens/TraceScreen';
export { distinct, extentText } from './stretches';
