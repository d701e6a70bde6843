import { useStaffQuery } from '../../services/state';
import { useFormat } from '../../shared/utils';

export function usePersonName(): (userId: string) => string {
  const format = useFormat();
  const { data: staff } = useStaffQuery();
  return userId =>
    format.person(userId, staff?.find(({ id }) => id === userId)?.fullName);
}
