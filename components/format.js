/** Stands where a figure cannot be worked out. */
export const NO_VALUE = '–';

export const formatCount = (count) => count.toLocaleString('en-US');

/** With a true minus sign, and a dash for no value. */
export const formatDecimal = (value, digits) =>
    value === null ? NO_VALUE : value.toFixed(digits).replace('-', '−');

export const formatPercent = (percent) => `${percent.toFixed(1)}%`;

export const MODE_LABELS = { encrypt: 'Encrypt', decrypt: 'Decrypt' };
