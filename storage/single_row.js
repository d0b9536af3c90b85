import { unlessDamaged } from './faults';

/** A table of one row. If its pages are damaged, `load` gives the columns that can be read. */
export function singleRow({ run, write, transact }, table, columns) {
    const select = async (names) => (await run(`SELECT ${names} FROM ${table}`))[0] ?? null;
    let isDamaged = false;

    async function salvage() {
        isDamaged = true;
        const row = {};
        for (const column of columns) Object.assign(row, await unlessDamaged(select(column), () => null));
        return row;
    }

    // A damaged table can be neither written nor dropped, but a new one can take its name.
    async function setAside() {
        const [{ sql, rootpage }] = await run(
            'SELECT sql, rootpage FROM sqlite_master WHERE name = ?',
            table,
        );
        await transact(`ALTER TABLE ${table} RENAME TO ${table}Damaged${rootpage}; ${sql}`);
        isDamaged = false;
    }

    return {
        load: () => unlessDamaged(select(columns.join()), salvage),
        async save(row) {
            if (isDamaged) await setAside();
            await write(
                `REPLACE INTO ${table} (id, ${columns.join()}) VALUES (1${', ?'.repeat(columns.length)})`,
                ...columns.map((column) => row[column]),
            );
        },
    };
}
