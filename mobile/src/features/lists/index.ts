export { SwitchLists } from './components/SwitchLists';
export { SwitchListFormScreen } from './screens/SwitchListFormScreen';
export { SwitchListScreen } from './screens/SwitchListScreen';
