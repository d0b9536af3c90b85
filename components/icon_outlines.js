// @preval
// Babel runs this file while bundling, so the app ships these outlines and no other of the set's 7,000.
const ICONS = require('@mdi/js');
const camelCase = require('lodash/camelCase');

// To draw another icon, add its Material Design Icons name.
const NAMES = [
    'alert-circle-outline',
    'alert-outline',
    'arrow-left',
    'bookmark-outline',
    'bookmark-plus-outline',
    'calculator-variant-outline',
    'chart-bar',
    'check-circle-outline',
    'chevron-double-left',
    'chevron-double-right',
    'chevron-down',
    'chevron-left',
    'chevron-right',
    'chevron-up',
    'close',
    'cog-outline',
    'content-copy',
    'database-alert-outline',
    'dice-5-outline',
    'dots-vertical',
    'information-outline',
    'keyboard-space',
    'lock',
    'lock-outline',
    'minus',
    'pencil-outline',
    'plus',
    'redo',
    'swap-vertical',
    'text-search',
    'trash-can-outline',
    'undo',
];

module.exports = Object.fromEntries(NAMES.map((name) => [name, ICONS[camelCase(`mdi-${name}`)]]));
