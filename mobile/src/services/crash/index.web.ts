export { silentReporter as crashReporter } from './silentReporter';
