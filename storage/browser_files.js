// In the browser, metro.config.js gives expo-sqlite's worker this in place of its own file layer. That one lets a
// full disk's exception fly through SQLite, which then neither rolls back nor commits anything more.
import { AccessHandlePoolVFS as Files } from '../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
import { SQLITE_FULL, SQLITE_IOERR } from '../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

export class AccessHandlePoolVFS extends Files {
    static async create(name, module) {
        const files = new this(name, module);
        await files.isReady();
        return files;
    }

    jWrite(file, bytes, offset) {
        try {
            return super.jWrite(file, bytes, offset);
        } catch (error) {
            return error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
        }
    }
}
