export { SummaryButton } from './components/SummaryButton';
export { SummaryScreen } from './screens/SummaryScreen';
