export {
  selectEnding,
  selectLastUser,
  selectMapToken,
  selectOfflineHoursLeft,
  selectUser,
} from './slice';
export { selectSessionStatus } from './status';
export { signIn, signOut } from './thunks';
export type { SignInProblem } from './thunks';
