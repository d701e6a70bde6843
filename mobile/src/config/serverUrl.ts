/** Your server, with no closing slash. Release builds refuse plain HTTP. */
const RELEASE_ADDRESS: `https://${string}` = 'https://waterops.example.org';

/** What `npm start` serves, as a simulator or `adb reverse` reaches it. */
const DEBUG_ADDRESS = 'http://localhost:8080';

export const serverUrl: string = __DEV__ ? DEBUG_ADDRESS : RELEASE_ADDRESS;
