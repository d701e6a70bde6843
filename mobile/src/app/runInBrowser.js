import './validation';
import { AppRegistry } from 'react-native';
import { App } from '../../App';

// React Native for Web lets the space bar press buttons only.
document.addEventListener('keydown', event => {
  if (
    event.key === ' ' &&
    ['checkbox', 'radio', 'tab'].includes(event.target.role)
  ) {
    event.preventDefault();
    event.target.click();
  }
});

AppRegistry.registerComponent('WaterOps', () => App);
AppRegistry.runApplication('WaterOps', {
  rootTag: document.getElementById('root'),
});

// Browsers offer none on plain HTTP, where the app says why it cannot start.
if (!process.env.LIVE_RELOAD) {
  navigator.serviceWorker?.register('/service-worker.js').catch(console.error);
}
