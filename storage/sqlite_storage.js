import { openDatabaseAsync } from 'expo-sqlite';

import { migrate, PREVIEW } from './schema';

const DATABASE_NAME = 'ciphers.db';

// The driver ends a text at its first NUL, which would lose all that follows.
const withoutNul = (value) => (typeof value === 'string' ? value.replace(/\0/g, '\ufffd') : value);

/** Opens the app's database. Every call of the storage that it gives is async, and rejects if SQLite fails. */
export async function openSqliteStorage() {
    const database = await openDatabaseAsync(DATABASE_NAME);
    await migrate(database);
    // Deleted messages should not linger in the file.
    await database.execAsync('PRAGMA secure_delete = ON');

    async function write(sql, ...values) {
        await database.runAsync(sql, values.map(withoutNul));
    }

    return {
        list: () =>
            database.getAllAsync(
                `SELECT id, title, cipher, mode, createdAt, ${PREVIEW} AS preview
                 FROM savedItems ORDER BY createdAt DESC, rowid DESC`,
            ),

        load: (id) => database.getFirstAsync('SELECT * FROM savedItems WHERE id = ?', [id]),

        save: ({ id, title, cipher, mode, keyJson, createdAt, updatedAt, inputText, outputText }) =>
            write(
                `INSERT INTO savedItems (id, title, cipher, mode, keyJson, createdAt, updatedAt, inputText, outputText)
                 VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
                ...[id, title, cipher, mode, keyJson, createdAt, updatedAt, inputText, outputText],
            ),

        rename: (id, title, updatedAt) =>
            write('UPDATE savedItems SET title = ?, updatedAt = ? WHERE id = ?', title, updatedAt, id),

        remove: (id) => write('DELETE FROM savedItems WHERE id = ?', id),

        clear: () => write('DELETE FROM savedItems'),

        loadDraft: () => database.getFirstAsync('SELECT cipher, mode, keyJson, inputText FROM draft'),

        saveDraft: ({ cipher, mode, keyJson, inputText }) =>
            write(
                'REPLACE INTO draft (id, cipher, mode, keyJson, inputText) VALUES (1, ?, ?, ?, ?)',
                ...[cipher, mode, keyJson, inputText],
            ),

        async loadSettings() {
            const row = await database.getFirstAsync(
                'SELECT theme, nonLetters, outputCase, groupFive FROM settings',
            );
            return row && { ...row, groupFive: [false, true][row.groupFive] };
        },

        saveSettings: ({ theme, nonLetters, outputCase, groupFive }) =>
            write(
                'REPLACE INTO settings (id, theme, nonLetters, outputCase, groupFive) VALUES (1, ?, ?, ?, ?)',
                ...[theme, nonLetters, outputCase, Number(groupFive)],
            ),
    };
}
