import './src/theme/web.css';
import { beginOpeningDriver } from './src/services/database/drivers';

// A worker starts only while the page is idle, so the app's long script comes after it.
beginOpeningDriver();
import(/* webpackChunkName: "app" */ './src/app/runInBrowser');
