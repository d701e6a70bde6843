export {
  selectAccessChange,
  selectEnding,
  selectLastUser,
  selectMapToken,
  selectOfflineHoursLeft,
  selectUser,
} from '../state/sessionSlice';
export { selectSessionStatus } from './status';
export { acknowledgeAccess, changePassword, signIn, signOut } from './thunks';
export type { SignInProblem } from './thunks';
