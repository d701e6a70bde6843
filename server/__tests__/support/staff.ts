import { randomUUID } from 'node:crypto';
import { startSignIn } from '../../src/accounts/signIns';
import { addUser } from '../../src/accounts/users';
import { saveZones } from '../../src/accounts/zones';

export const PASSWORD = 'a password for tests';

/** A new account, signed in without a password. Managers cover all zones, and others the north. */
export function grantFor(store, role, now, fields = {}) {
  return store.write(async writer => {
    const user = await addUser(writer, {
      email: `${randomUUID()}@example.org`,
      fullName: `Test ${role}`,
      role,
      zoneIds: role === 'manager' ? [] : ['north'],
      ...fields,
    });
    return startSignIn(writer, user, now);
  });
}

export function addNorthAndSouth(store) {
  return store.write(writer =>
    saveZones(writer, [
      { id: 'north', name: 'North' },
      { id: 'south', name: 'South' },
    ]),
  );
}
