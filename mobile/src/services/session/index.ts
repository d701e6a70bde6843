export {
  selectEnding,
  selectLastUser,
  selectMapToken,
  selectOfflineHoursLeft,
  selectUser,
} from '../state/sessionSlice';
export { selectSessionStatus } from './status';
export { signIn, signOut } from './thunks';
export type { SignInProblem } from './thunks';
