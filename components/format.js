/** Stands where a figure cannot be worked out. */
export const NO_VALUE = '–';

/** Not `toLocaleString`, which on Android calls into Java for every table cell. */
export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** With a true minus sign, and a dash for no value. */
export const formatDecimal = (value, digits) =>
    value === null ? NO_VALUE : value.toFixed(digits).replace('-', '−');

export const formatPercent = (percent) => `${percent.toFixed(1)}%`;

export const MODE_LABELS = { encrypt: 'Encrypt', decrypt: 'Decrypt' };
