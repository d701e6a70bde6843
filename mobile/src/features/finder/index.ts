export { FindIt } from './components/FindIt';
