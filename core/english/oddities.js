// About one gap or capital in fifteen of real text is out of the ordinary.
const ODDITY_COST = 12;
// Inside a word; or closing marks, a space or a dash, and opening marks; or anything with a number.
const ORDINARY_GAP = /^(?:[-'’]|[.,;:!?)\]"'”’]*(?: ?\r?\n\s*| | ?[-–—]+ ?)[(["'“‘]*)$|\d/;

/** What stray capitals, spaces and punctuation cost. It tells apart readings that put the same words elsewhere. */
export function oddityCost({ cases, gaps }) {
    const last = cases.length;
    let oddities = Number(/[\s.,;:!?]$/.test(gaps[0])) + Number(/^ /.test(gaps[last]));
    if (cases[0] === 1 && cases.includes(0)) oddities++;
    for (let i = 1; i < last; i++) {
        const gap = gaps[i];
        if (gap === '' ? cases[i] < cases[i - 1] : gap !== ' ' && !ORDINARY_GAP.test(gap)) oddities++;
    }
    return ODDITY_COST * oddities;
}
