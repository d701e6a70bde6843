export { AssetFormScreen } from './screens/AssetFormScreen';
