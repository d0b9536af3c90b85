// expo-sqlite cannot rename a file, so a damaged one stays where it is and the app goes on to the next number.
import 'expo-sqlite/localStorage/install';

const KEY = 'databaseNumber';

export const fileInUse = () => Number(localStorage.getItem(KEY) ?? 1);

export const noteFileInUse = (number) => localStorage.setItem(KEY, String(number));

export const fileName = (number) => (number === 1 ? 'ciphers.db' : `ciphers${number}.db`);
