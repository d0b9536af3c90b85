import { PREVIEW_LENGTH } from './schema';

const summaryOf = ({ id, title, cipher, mode, keyJson, createdAt, outputText }) => ({
    id,
    title,
    cipher,
    mode,
    keyJson,
    createdAt,
    preview: [...outputText].slice(0, PREVIEW_LENGTH).join(''),
});

/** The stand-in for tests: the same calls as the SQLite storage, on an array. */
export function createMemoryStorage() {
    let items = [];
    let draft = null;
    let settings = null;
    return {
        list: async (limit) =>
            items
                .map(summaryOf)
                .sort((a, b) => b.createdAt - a.createdAt)
                .slice(0, limit),
        load: async (id) => items.find((item) => item.id === id) ?? null,
        async save(item) {
            if (items.some(({ id }) => id === item.id))
                throw new Error(`An item has the id ${item.id} already`);
            items = [{ ...item }, ...items];
        },
        async rename(id, title, updatedAt) {
            items = items.map((item) => (item.id === id ? { ...item, title, updatedAt } : item));
        },
        async remove(id) {
            items = items.filter((item) => item.id !== id);
        },
        async clear(onProgress) {
            items = [];
            onProgress(1);
        },
        loadDraft: async () => draft,
        async saveDraft(row) {
            draft = { ...row };
        },
        loadSettings: async () => settings,
        async saveSettings(row) {
            settings = { ...row };
        },
    };
}
